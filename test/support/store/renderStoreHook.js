import { renderHook, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../../src/i18n';
import { ServicesContext } from '../../../src/ServicesContext';
import { useSession } from '../../../src/store/session';
import StoreProvider from '../../../src/store/StoreProvider';
import '../jest/configureTestingLibrary';

function AccountGuard({ children }) {
  return useSession().user && children;
}

/** Relaunches a signed-in `launchStore` device under StoreProvider and mounts `useHook`. */
export async function renderStoreHook(
  app,
  useHook,
  { interceptor = null } = {},
) {
  const { device } = app;
  app.terminate();
  device.restartProcess();
  device.interceptRequests(interceptor);
  const i18n = createI18n();
  const wrapper = ({ children }) => (
    <ServicesContext value={device.services}>
      <I18nextProvider i18n={i18n}>
        <StoreProvider>
          <AccountGuard>{children}</AccountGuard>
        </StoreProvider>
      </I18nextProvider>
    </ServicesContext>
  );

  const view = renderHook(useHook, { wrapper });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}
