import { useRef } from 'react';

import { useToast } from '../../../components/useToast';
import { useReadingActions } from '../../../store/readingState';
import { useViewerEvent } from '../viewer/viewerHooks';

/**
 * Saves each position that the user moves to. Opening and reflow save nothing,
 * because that would overwrite a newer position from another device. Returns a
 * function that gives the target at which a newly mounted viewer opens.
 */
export function usePositionSaving({ channel, titleId, initialTarget }) {
  const { savePosition } = useReadingActions(titleId);
  const { showError } = useToast();
  const resumeTargetRef = useRef(initialTarget);

  useViewerEvent(channel, 'positionChanged', ({ reason, position }) => {
    if (reason === 'turn' || reason === 'jump') {
      const { locator, progress } = position;
      resumeTargetRef.current = { locator, progress };
      savePosition({ locator, progress }).catch(showError);
    }
  });

  return () => resumeTargetRef.current;
}
