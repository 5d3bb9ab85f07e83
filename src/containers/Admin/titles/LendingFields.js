import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EqualWidthRow from '../../../components/EqualWidthRow';
import TextField from '../../../components/TextField';
import { getNextFieldProps } from '../../../utils/focusChain';
import { TITLE_LIMITS } from '../editor/fieldLimits';
import { getIntegerRules } from '../editor/fieldRules';
import SwitchField from '../editor/SwitchField';

function LendingFields({ form }) {
  const { t } = useTranslation('admin');
  const { control } = form;
  const isUnlimited = useWatch({ control, name: 'unlimitedCopies' });

  return (
    <>
      <EqualWidthRow>
        {!isUnlimited && (
          <TextField
            control={control}
            name="copiesTotal"
            label={t('title.fields.copies')}
            rules={getIntegerRules(t, TITLE_LIMITS.copiesTotal)}
            inputMode="numeric"
            {...getNextFieldProps(form, 'loanDays')}
          />
        )}
        <TextField
          control={control}
          name="loanDays"
          label={t('title.fields.loanDays')}
          rules={getIntegerRules(t, TITLE_LIMITS.loanDays)}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </EqualWidthRow>
      <SwitchField
        control={control}
        name="unlimitedCopies"
        label={t('title.fields.unlimited')}
        description={t('title.fields.unlimitedHint')}
      />
    </>
  );
}

export default LendingFields;
