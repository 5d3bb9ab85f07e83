import { useCallback, useState } from 'react';

import EqualWidthRow from '../../../components/EqualWidthRow';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../ServicesContext';
import { formatMediumDate, formatTime } from '../../../utils/format';
import SelectField from '../editor/SelectField';

/**
 * Android has one dialog for a date and another for a time, each open while the
 * picker is mounted. A new callback identity resets the dialog's selection, so
 * `onChange` must be stable.
 */
function AndroidDateTimeInput({ labels, value, onChange }) {
  const { DateTimePicker } = useServices();
  const { showError } = useToast();
  const [openMode, setOpenMode] = useState(null);

  const closeDialog = useCallback(() => setOpenMode(null), []);

  const selectDate = useCallback(
    (event, date) => {
      // A picker that is still mounted would open again for the new value.
      closeDialog();
      onChange(date);
    },
    [closeDialog, onChange],
  );

  function handleError(error) {
    closeDialog();
    showError(error);
  }

  return (
    <>
      <EqualWidthRow>
        <SelectField
          icon="calendar-outline"
          label={labels.date}
          valueLabel={formatMediumDate(value)}
          onPress={() => setOpenMode('date')}
        />
        <SelectField
          icon="clock-outline"
          label={labels.time}
          valueLabel={formatTime(value)}
          onPress={() => setOpenMode('time')}
        />
      </EqualWidthRow>
      {openMode && (
        <DateTimePicker
          is24Hour
          mode={openMode}
          value={value}
          onValueChange={selectDate}
          onDismiss={closeDialog}
          onError={handleError}
        />
      )}
    </>
  );
}

export default AndroidDateTimeInput;
