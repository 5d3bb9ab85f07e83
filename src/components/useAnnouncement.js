import { useEffect } from 'react';

import { useServices } from '../ServicesContext';

/** Speaks `message` through the screen reader whenever it changes. */
export function useAnnouncement(message) {
  const { accessibility } = useServices();

  useEffect(() => {
    if (message) {
      accessibility.announce(message);
    }
  }, [accessibility, message]);
}
