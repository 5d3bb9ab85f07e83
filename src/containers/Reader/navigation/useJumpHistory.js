import { useRef, useState } from 'react';

import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';

/** Returns where the latest jump started, and a function that undoes it. */
export function useJumpHistory() {
  const { channel, storedPosition, isOpenedAtPassage } = useReader();
  const [origins, setOrigins] = useState(
    isOpenedAtPassage && storedPosition ? [storedPosition] : [],
  );
  const lastPositionRef = useRef(null);
  const isGoingBackRef = useRef(false);

  useViewerEvent(channel, 'positionChanged', ({ reason, position }) => {
    const origin = lastPositionRef.current;
    lastPositionRef.current = position;
    if (reason !== 'jump') {
      return;
    }
    if (!isGoingBackRef.current && origin.locator !== position.locator) {
      setOrigins(current => [...current, origin]);
    }
    isGoingBackRef.current = false;
  });

  function goBack() {
    const { locator, progress } = origins.at(-1);
    isGoingBackRef.current = true;
    setOrigins(origins.slice(0, -1));
    channel.sendCommand('goTo', { target: { locator, progress } });
  }

  return { origin: origins.at(-1), goBack };
}
