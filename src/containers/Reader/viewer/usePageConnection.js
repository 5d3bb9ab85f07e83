import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../ServicesContext';
import { useReader } from '../ReaderContext';
import { createRequestResponder } from './createRequestResponder';
import { parsePageMessage } from './parsePageMessage';
import { usePageSettings } from './usePageSettings';
import { useViewerEvent } from './viewerHooks';

function postMessage(webViewRef, message) {
  // The ref is null when a read finishes after the web view was unmounted.
  webViewRef.current?.postMessage(JSON.stringify(message));
}

/** Opens `source` in one web view and relays its messages to the channel. */
export function usePageConnection(webViewRef, source) {
  const { t } = useTranslation('reader');
  const { encoding } = useServices();
  const { title, book, channel, getResumeTarget, isScreenReaderEnabled } =
    useReader();
  const settings = usePageSettings();
  const sentSettingsRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const respondToRequest = useMemo(
    () =>
      createRequestResponder({ book, pageCount: source.pageCount, encoding }),
    [book, source.pageCount, encoding],
  );

  useEffect(() => {
    if (isOpen && settings !== sentSettingsRef.current) {
      sentSettingsRef.current = settings;
      postMessage(webViewRef, { type: 'applySettings', settings });
    }
  }, [webViewRef, isOpen, settings]);

  useViewerEvent(channel, 'command', command => {
    if (!isOpen) {
      return;
    }
    // A screen reader follows the page's focus only in a focused web view.
    const isJump = command.type === 'goTo' || command.type === 'turnChapter';
    if (isJump && isScreenReaderEnabled) {
      webViewRef.current.requestFocus();
    }
    postMessage(webViewRef, command);
  });

  function openBook() {
    sentSettingsRef.current = settings;
    postMessage(webViewRef, {
      type: 'openBook',
      source,
      settings,
      target: getResumeTarget() ?? undefined,
      labels: {
        bookTitle: title.title,
        nextChapter: t(
          source.format === 'text' ? 'nextPages' : 'toolbar.nextChapter',
        ),
        page: t('page', { page: '%d' }),
      },
    });
  }

  async function dispatchMessage(message) {
    const { type } = message;
    if (type === 'ready') {
      openBook();
    } else if (type === 'bytesRequested' || type === 'pagesRequested') {
      postMessage(webViewRef, await respondToRequest(message));
    } else {
      if (type === 'positionChanged' && message.reason === 'open') {
        setIsOpen(true);
      }
      channel.emitEvent(type, message);
    }
  }

  function handleMessage({ nativeEvent }) {
    try {
      dispatchMessage(parsePageMessage(nativeEvent.data));
    } catch (error) {
      console.warn(`Dropped a web view message: ${error.message}`);
    }
  }

  return { isOpen, handleMessage };
}
