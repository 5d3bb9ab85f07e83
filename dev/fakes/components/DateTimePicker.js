import { useEffect, useRef, useState } from 'react';
import { format, parse } from 'date-fns';

import { useDevice } from './DeviceContext';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function DateInput({
  mode = 'date',
  value,
  minimumDate,
  themeVariant,
  onSelect,
  ...props
}) {
  const { type, pattern } = INPUTS_BY_MODE[mode];

  function handleChange({ target }) {
    if (!target.value) {
      return;
    }
    const date = parse(target.value, pattern, value);
    if (mode === 'date') {
      date.setHours(value.getHours(), value.getMinutes());
    }
    onSelect(date);
  }

  return (
    <input
      type={type}
      aria-label={props['aria-label'] ?? props.accessibilityLabel ?? mode}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={handleChange}
      style={{ ...styles.input, colorScheme: themeVariant }}
    />
  );
}

function DateDialog({ onSelect, onDismiss, ...props }) {
  const dialog = useRef(null);
  const [date, setDate] = useState(props.value);

  useEffect(() => dialog.current.showModal(), []);

  function handleClose() {
    if (dialog.current.returnValue === 'set') {
      onSelect(date);
    } else {
      onDismiss?.();
    }
  }

  return (
    <dialog ref={dialog} onClose={handleClose} style={styles.dialog}>
      <DateInput {...props} value={date} onSelect={setDate} />
      <form method="dialog" style={styles.actions}>
        <button value="dismissed" style={styles.action}>
          Cancel
        </button>
        <button value="set" style={styles.action}>
          OK
        </button>
      </form>
    </dialog>
  );
}

/** The community date picker: inline on iOS, a dialog on Android. */
export default function DateTimePicker({ onValueChange, ...props }) {
  const { state } = useDevice();
  const Picker = state.get().platform === 'ios' ? DateInput : DateDialog;

  function handleSelect(date) {
    const nativeEvent = {
      timestamp: date.getTime(),
      utcOffset: -date.getTimezoneOffset(),
    };
    onValueChange({ nativeEvent }, date);
  }

  return <Picker {...props} onSelect={handleSelect} />;
}

const styles = {
  input: {
    minHeight: 44,
    padding: '0 12px',
    border: 0,
    borderRadius: 8,
    background: 'rgb(118 118 128 / 12%)',
    font: '17px -apple-system, Roboto, sans-serif',
  },
  dialog: { padding: 24, border: 0, borderRadius: 28 },
  action: {
    padding: '0 12px',
    border: 0,
    background: 'none',
    font: '500 14px Roboto, sans-serif',
  },
  actions: {
    display: 'flex',
    justifyContent: 'end',
    gap: 8,
    height: 44,
    marginTop: 16,
  },
};
