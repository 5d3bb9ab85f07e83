import { useContext } from 'react';

import ActionHint from './ActionHint';
import Button from './Button';
import { OfflineContext } from './OfflineContext';

/** A footer button that is disabled offline, under its `offlineReason`. */
function OnlineButton({ offlineReason, ...buttonProps }) {
  const isOffline = useContext(OfflineContext);

  return (
    <>
      {isOffline && <ActionHint>{offlineReason}</ActionHint>}
      <Button isDisabled={isOffline} {...buttonProps} />
    </>
  );
}

export default OnlineButton;
