import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import ClockTime from './ClockTime';
import Select from './Select';
import Toggle from './Toggle';
import { useDeviceState } from './useDeviceState';

const MEGABYTE = 1024 ** 2;
const PLATFORMS = { iOS: 'ios', Android: 'android' };
const COLOR_SCHEMES = { Light: 'light', Dark: 'dark' };
const FONT_SCALES = {
  '85%': 0.85,
  '100%': 1,
  '130%': 1.3,
  '160%': 1.6,
  '200%': 2,
};
const FREE_SPACES = {
  '8 GB': 8192 * MEGABYTE,
  '100 MB': 100 * MEGABYTE,
  '10 KB': 10 * 1024,
  None: 0,
};
const CALENDAR_RESULTS = {
  Granted: 'added',
  Denied: 'denied',
  'No calendar': 'no_calendar',
};

export default function DeviceControls({ device, onRelaunch }) {
  const state = useDeviceState(device);
  const {
    advanceClock,
    eraseStorage,
    pressBack,
    setState,
    terminateWebViewProcess,
  } = device.controls;

  function bindState(key) {
    return { value: state[key], onChange: value => setState({ [key]: value }) };
  }

  function changePlatform(platform) {
    setState({ platform });
    onRelaunch();
  }

  return (
    <>
      <Select
        label="Platform"
        options={PLATFORMS}
        value={state.platform}
        onChange={changePlatform}
      />
      <Select
        label="Appearance"
        options={COLOR_SCHEMES}
        {...bindState('colorScheme')}
      />
      <Select
        label="Text scale"
        options={FONT_SCALES}
        {...bindState('fontScale')}
      />
      <Select
        label="Free space"
        options={FREE_SPACES}
        fallbackLabel={`${Math.floor(state.freeBytes / MEGABYTE)} MB`}
        {...bindState('freeBytes')}
      />
      <Select
        label="Calendar permission"
        options={CALENDAR_RESULTS}
        {...bindState('calendarResult')}
      />
      <div className="toggles">
        <Toggle
          label="Offline"
          value={!state.isConnected}
          onChange={isOffline => setState({ isConnected: !isOffline })}
        />
        <Toggle label="Wi-Fi" {...bindState('isWifi')} />
        <Toggle label="Screen reader" {...bindState('isScreenReaderEnabled')} />
        <Toggle label="In foreground" {...bindState('isAppActive')} />
      </div>
      <div className="field">
        Device clock <ClockTime offsetMs={state.clockOffsetMs} />
      </div>
      <div className="row" role="group" aria-label="Clock of this device only">
        <button onClick={() => advanceClock(-millisecondsInWeek)}>
          −1 week
        </button>
        <button onClick={() => advanceClock(-millisecondsInDay)}>−1 day</button>
        <button onClick={() => advanceClock(millisecondsInDay)}>+1 day</button>
        <button onClick={() => advanceClock(millisecondsInWeek)}>
          +1 week
        </button>
      </div>
      <div className="row">
        <button onClick={onRelaunch}>Relaunch</button>
        <button onClick={() => eraseStorage().then(onRelaunch)}>Erase</button>
        <button onClick={terminateWebViewProcess}>Kill web view</button>
        {state.platform === 'android' && (
          <button onClick={pressBack}>Back</button>
        )}
      </div>
    </>
  );
}
