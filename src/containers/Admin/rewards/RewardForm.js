import { useTranslation } from 'react-i18next';

import Caption from '../../../components/Caption';
import EqualWidthRow from '../../../components/EqualWidthRow';
import FormScreen from '../../../components/FormScreen';
import TextField from '../../../components/TextField';
import { BORROW_POINTS, FINISH_POINTS } from '../../../constants';
import { getNextFieldProps } from '../../../utils/focusChain';
import EditorFooter from '../editor/EditorFooter';
import { REWARD_LIMITS } from '../editor/fieldLimits';
import { getIntegerRules, getTextRules } from '../editor/fieldRules';
import SwitchField from '../editor/SwitchField';
import { useEditorForm } from '../editor/useEditorForm';
import RewardIconField from './RewardIconField';

const NEW_REWARD = {
  name: '',
  description: '',
  icon: 'gift',
  cost: '',
  stock: '',
  active: true,
};

function getFormValues({ name, description, icon, cost, stock, active }) {
  return {
    name,
    description,
    icon,
    cost: String(cost),
    stock: String(stock),
    active,
  };
}

function RewardForm({ heading, editor }) {
  const { t } = useTranslation('admin');
  const { form, closeEditor } = useEditorForm(
    getFormValues(editor.query.data ?? NEW_REWARD),
  );
  const { control } = form;

  async function saveReward(values) {
    await editor.saveReward({
      ...values,
      cost: Number(values.cost),
      stock: Number(values.stock),
    });
    closeEditor(t('reward.saved'));
  }

  return (
    <FormScreen
      title={heading}
      footer={<EditorFooter form={form} onSave={saveReward} />}>
      <TextField
        control={control}
        name="name"
        label={t('editor.name')}
        rules={getTextRules(t, REWARD_LIMITS.name, t('editor.nameRequired'))}
        {...getNextFieldProps(form, 'description')}
      />
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        helperText={t('reward.descriptionHint')}
        rules={getTextRules(t, REWARD_LIMITS.description)}
        multiline
      />
      <EqualWidthRow>
        <TextField
          control={control}
          name="cost"
          label={t('reward.cost')}
          rules={getIntegerRules(t, REWARD_LIMITS.cost)}
          inputMode="numeric"
          {...getNextFieldProps(form, 'stock')}
        />
        <TextField
          control={control}
          name="stock"
          label={t('reward.stock')}
          rules={getIntegerRules(t, REWARD_LIMITS.stock)}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </EqualWidthRow>
      <Caption>
        {t('reward.costHint', {
          borrowPoints: BORROW_POINTS,
          finishPoints: FINISH_POINTS,
        })}
      </Caption>
      <RewardIconField control={control} />
      <SwitchField
        control={control}
        name="active"
        label={t('reward.active')}
        description={t('reward.activeHint')}
      />
    </FormScreen>
  );
}

export default RewardForm;
