import { useState } from 'react';

import ResetCodeForm from './ResetCodeForm';
import ResetRequestForm from './ResetRequestForm';

function ResetPasswordScreen({ route }) {
  const [codeRecipient, setCodeRecipient] = useState(null);

  return codeRecipient ? (
    <ResetCodeForm email={codeRecipient} />
  ) : (
    <ResetRequestForm
      defaultEmail={route.params.email}
      onCodeSent={setCodeRecipient}
    />
  );
}

export default ResetPasswordScreen;
