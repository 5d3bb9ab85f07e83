import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField';
import { getNextFieldProps } from '../../../utils/focusChain';
import { EVENT_LIMITS } from '../editor/fieldLimits';
import { getTextRules } from '../editor/fieldRules';
import SwitchField from '../editor/SwitchField';
import ScheduleFields from './ScheduleFields';

function EventFields({ form }) {
  const { t } = useTranslation('admin');
  const { control } = form;

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('event.fields.title')}
        rules={getTextRules(t, EVENT_LIMITS.title, t('event.titleRequired'))}
        {...getNextFieldProps(form, 'body')}
      />
      <TextField
        control={control}
        name="body"
        label={t('editor.description')}
        rules={getTextRules(t, EVENT_LIMITS.body)}
        multiline
      />
      <ScheduleFields form={form} />
      <TextField
        control={control}
        name="venue"
        label={t('event.fields.venue')}
        rules={getTextRules(t, EVENT_LIMITS.venue)}
        autoCapitalize="words"
      />
      <SwitchField
        control={control}
        name="online"
        rules={{ deps: 'venue' }}
        label={t('event.fields.online')}
        description={t('event.fields.onlineHint')}
      />
    </>
  );
}

export default EventFields;
