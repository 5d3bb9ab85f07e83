import { useState } from 'react';

import logoUrl from '../../../src/assets/logo.svg';
import Phone from './Phone';
import ServerClock from './ServerClock';
import { useServerClock } from './useServerClock';

export default function Preview() {
  const [hasSecondDevice, setHasSecondDevice] = useState(false);
  const serverClock = useServerClock();

  return (
    <>
      <header>
        <h1>
          <img src={logoUrl} alt="" /> Civic Shelf <span>preview</span>
        </h1>
        <ServerClock {...serverClock} />
        <button onClick={() => setHasSecondDevice(!hasSecondDevice)}>
          {hasSecondDevice ? 'Close second device' : 'Open second device'}
        </button>
      </header>
      <main>
        <Phone name="1" serverOffsetMs={serverClock.offsetMs} />
        {hasSecondDevice && (
          <Phone name="2" serverOffsetMs={serverClock.offsetMs} />
        )}
      </main>
    </>
  );
}
