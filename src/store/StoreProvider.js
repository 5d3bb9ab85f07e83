import { useEffect, useState } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useServices } from '../ServicesContext';
import { createQueryClient } from './account/queryCache';
import { accountAtom } from './atoms';
import { createAppStore } from './runtime/createAppStore';
import { StoreContext } from './StoreContext';

function StoreProvider({ children }) {
  const services = useServices();
  const { t } = useTranslation();
  const [appStore] = useState(() => createAppStore({ services, t }));
  const [signedOutQueryClient] = useState(createQueryClient);
  const account = useAtomValue(accountAtom, { store: appStore.store });

  useEffect(() => {
    appStore.start();
    return () => {
      appStore.stop();
    };
  }, [appStore]);

  return (
    <StoreContext value={appStore}>
      <Provider store={appStore.store}>
        <QueryClientProvider
          client={account?.queryClient ?? signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </StoreContext>
  );
}

export default StoreProvider;
