import { useEffect, useState } from 'react';

import { useServices } from '../../ServicesContext';

/** Returns whether a screen reader is on, or null until the system answers. */
export function useScreenReader() {
  const { accessibility } = useServices();
  const [isEnabled, setIsEnabled] = useState(null);

  useEffect(() => {
    accessibility.isScreenReaderEnabled().then(setIsEnabled);
    return accessibility.onScreenReaderChange(setIsEnabled);
  }, [accessibility]);

  return isEnabled;
}
