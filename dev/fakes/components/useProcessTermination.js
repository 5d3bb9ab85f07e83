import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from './DeviceContext';

/** Returns true once the web view's process has been killed. Only a remount recovers. */
export function useProcessTermination(webViewProps) {
  const { state, controls } = useDevice();
  const [isTerminated, setIsTerminated] = useState(false);

  const handleTermination = useEffectEvent(() => {
    setIsTerminated(true);
    if (state.get().platform === 'ios') {
      webViewProps.onContentProcessDidTerminate?.({ nativeEvent: {} });
    } else {
      webViewProps.onRenderProcessGone?.({ nativeEvent: { didCrash: false } });
    }
  });

  useEffect(
    () => controls.onWebViewTermination(() => handleTermination()),
    [controls],
  );

  return isTerminated;
}
