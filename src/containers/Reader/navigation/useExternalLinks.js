import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/useConfirm';
import { useServices } from '../../../ServicesContext';
import { useViewerEvent } from '../viewer/viewerHooks';

// Any other scheme would let a book dial a number or open another app.
const ALLOWED_URL = /^(https?:\/\/|mailto:)/i;

/** Asks before opening a link from a book. */
export function useExternalLinks(channel) {
  const { t } = useTranslation('reader');
  const { links } = useServices();
  const confirm = useConfirm();

  useViewerEvent(channel, 'externalLinkTapped', ({ url }) => {
    if (ALLOWED_URL.test(url)) {
      confirm({
        title: t('link.title'),
        message: t('link.message', { url }),
        confirmLabel: t('link.confirm'),
        onConfirm: () => links.openUrl(url),
      });
    }
  });
}
