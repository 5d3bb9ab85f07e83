import { useEffect, useRef, useState } from 'react';

import DeviceControls from './DeviceControls';
import NotificationControls from './NotificationControls';
import NotificationTray from './NotificationTray';
import Section from './Section';
import Select from './Select';
import SystemActivity from './SystemActivity';
import TestLogins from './TestLogins';

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 640 },
  Landscape: { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
};

export default function Phone({ name, serverOffsetMs }) {
  const frame = useRef(null);
  const appliedOffsetMs = useRef(null);
  const [device, setDevice] = useState(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.Phone);

  // The device follows each change of the server clock, and keeps its own skew across a relaunch.
  useEffect(() => {
    if (device && serverOffsetMs !== appliedOffsetMs.current) {
      appliedOffsetMs.current = serverOffsetMs;
      device.controls.advanceClock(
        serverOffsetMs - device.state.get().clockOffsetMs,
      );
    }
  }, [device, serverOffsetMs]);

  function getDeviceUrl(parameters) {
    return `device.html?${new URLSearchParams({ name, ...parameters })}`;
  }

  function relaunchApp(parameters) {
    frame.current.contentWindow.location.replace(getDeviceUrl(parameters));
  }

  return (
    <section className="phone" aria-label={`Device ${name}`}>
      <iframe
        ref={frame}
        title={`Screen of device ${name}`}
        src={getDeviceUrl()}
        style={screenSize}
        onLoad={event => setDevice(event.target.contentWindow.fakeDevice)}
      />
      <aside>
        {device && (
          <>
            <TestLogins
              onSignIn={credentials =>
                relaunchApp({ credentials: JSON.stringify(credentials) })
              }
            />
            <Section title="Device" isOpen>
              <Select
                label="Screen"
                options={SCREEN_SIZES}
                value={screenSize}
                onChange={setScreenSize}
              />
              <DeviceControls
                device={device}
                onRelaunch={() => relaunchApp()}
              />
            </Section>
            <NotificationControls device={device} />
            <SystemActivity device={device} />
            <NotificationTray device={device} />
          </>
        )}
      </aside>
    </section>
  );
}
