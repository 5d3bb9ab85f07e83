import { useRef, useState } from 'react';

import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';

/**
 * `state` is 'expanded', 'hidden' or 'compact'. The compact state follows a
 * jump and has no bottom bar, which could cover the passage that was opened.
 */
export function useToolbarState() {
  const { channel, isOpenedAtPassage, isScreenReaderEnabled } = useReader();
  const [state, setState] = useState(
    isOpenedAtPassage ? 'compact' : 'expanded',
  );
  const isPinnedRef = useRef(false);

  function changeState(nextState) {
    isPinnedRef.current = false;
    if (nextState !== state) {
      setState(nextState);
    }
  }

  useViewerEvent(channel, 'centerTapped', () =>
    changeState(state === 'expanded' ? 'hidden' : 'expanded'),
  );
  useViewerEvent(channel, 'selectionChanged', ({ selection }) => {
    if (selection) {
      changeState('hidden');
    }
  });
  useViewerEvent(channel, 'command', ({ target }) => {
    if (target?.matches) {
      changeState('compact');
    }
  });
  useViewerEvent(channel, 'positionChanged', ({ reason }) => {
    if (reason === 'jump' && state === 'hidden') {
      changeState('compact');
    } else if (reason === 'turn' && !isPinnedRef.current) {
      changeState('hidden');
    }
  });

  return {
    state: isScreenReaderEnabled ? 'expanded' : state,
    expandToolbars: () => changeState('expanded'),
    /** Keeps the toolbars through page turns, until the page is tapped. */
    pinToolbars() {
      isPinnedRef.current = true;
    },
  };
}
