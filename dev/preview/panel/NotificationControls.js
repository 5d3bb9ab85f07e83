import { useState } from 'react';
import { format } from 'date-fns';

import { emitFakePush } from './fakePushes';
import Section from './Section';
import Select from './Select';
import { useDeviceState } from './useDeviceState';

const PERMISSIONS = {
  'Not requested': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};

export default function NotificationControls({ device }) {
  const state = useDeviceState(device);
  const [error, setError] = useState(null);
  const { runBackgroundFetch, setState } = device.controls;

  function emitPush(type) {
    emitFakePush(device, type).then(() => setError(null), setError);
  }

  return (
    <Section title="Notifications" isOpen>
      <Select
        label="Permission"
        options={PERMISSIONS}
        value={state.notificationPermission}
        onChange={notificationPermission =>
          setState({ notificationPermission })
        }
      />
      <div className="row">
        <button onClick={() => emitPush('queue')}>Queue push</button>
        <button onClick={() => emitPush('due')}>Due push</button>
        <button onClick={() => emitPush('event')}>Event push</button>
        <button onClick={() => runBackgroundFetch()}>Background fetch</button>
      </div>
      {error && <span role="alert">{error.message}</span>}
      {state.notificationPermission !== 'granted' && (
        <small>Nothing is shown until permission is granted.</small>
      )}
      {state.scheduledNotifications.map(({ id, title, timestamp }) => (
        <small key={id}>
          Scheduled for {format(timestamp, 'd MMM, HH:mm')}: {title}
        </small>
      ))}
    </Section>
  );
}
