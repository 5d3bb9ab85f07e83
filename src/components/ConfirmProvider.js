import { useState } from 'react';

import ConfirmDialog from './ConfirmDialog';
import { ConfirmContext } from './useConfirm';

function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  // onConfirm may have opened a second dialog, which must stay open.
  function closeDialog() {
    setRequest(current => (current === request ? null : current));
  }

  return (
    <ConfirmContext value={setRequest}>
      {children}
      {request && (
        <ConfirmDialog key={request.title} {...request} onClose={closeDialog} />
      )}
    </ConfirmContext>
  );
}

export default ConfirmProvider;
