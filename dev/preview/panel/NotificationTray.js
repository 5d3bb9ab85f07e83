import { useDeviceState } from './useDeviceState';

export default function NotificationTray({ device }) {
  const { displayedNotifications } = useDeviceState(device);

  return (
    <div className="tray" role="log" aria-label="Shown notifications">
      {displayedNotifications.toReversed().map(({ id, title, body }) => (
        <button key={id} onClick={() => device.controls.pressNotification(id)}>
          <strong>{title}</strong> {body}
        </button>
      ))}
    </div>
  );
}
