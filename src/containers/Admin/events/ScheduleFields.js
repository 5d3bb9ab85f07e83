import { useCallback } from 'react';
import { View } from 'react-native';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isBefore } from 'date-fns/isBefore';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../ServicesContext';
import FieldError from '../editor/FieldError';
import AndroidDateTimeInput from './AndroidDateTimeInput';
import IosDateTimeInput from './IosDateTimeInput';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

function DateTimeField({ control, name, rules, onChange }) {
  const { t } = useTranslation('admin');
  const { platform } = useServices();
  const { field, fieldState } = useController({ control, name, rules });
  const Input = platform === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

  return (
    <View>
      <Input
        labels={t(`event.fields.${name}`, { returnObjects: true })}
        value={new Date(field.value)}
        onChange={onChange}
      />
      <FieldError error={fieldState.error} />
    </View>
  );
}

function ScheduleFields({ form }) {
  const { t } = useTranslation('admin');
  const { control, getValues, setValue } = form;

  const changeEnd = useCallback(
    date => setValue('endsAt', date.toISOString(), EDIT_OPTIONS),
    [setValue],
  );

  // Moving the start keeps the event's duration.
  const changeStart = useCallback(
    date => {
      const { startsAt, endsAt } = getValues();
      const durationMs = differenceInMilliseconds(endsAt, startsAt);
      setValue('startsAt', date.toISOString(), EDIT_OPTIONS);
      changeEnd(addMilliseconds(date, Math.max(durationMs, 0)));
    },
    [changeEnd, getValues, setValue],
  );

  function validateEnd(endsAt, { startsAt }) {
    return !isBefore(endsAt, startsAt) || t('event.endBeforeStart');
  }

  return (
    <>
      <DateTimeField control={control} name="startsAt" onChange={changeStart} />
      <DateTimeField
        control={control}
        name="endsAt"
        rules={{ validate: validateEnd }}
        onChange={changeEnd}
      />
    </>
  );
}

export default ScheduleFields;
