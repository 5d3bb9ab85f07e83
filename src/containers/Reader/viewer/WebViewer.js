import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import readerPage from '../../../assets/generated/readerPage';
import { useServices } from '../../../ServicesContext';
import { useReader } from '../ReaderContext';
import OpeningIndicator from '../status/OpeningIndicator';
import SwipeArea from './SwipeArea';
import { usePageConnection } from './usePageConnection';

const PAGE_SOURCE = { html: readerPage, baseUrl: 'https://reader.invalid/' };
// A URL outside this list is passed to Linking without reaching isPageRequest.
const ALL_ORIGINS = ['*'];
// Detected phone numbers would become links and shift the book's CFIs.
const DATA_DETECTOR_TYPES = ['none'];

function isPageRequest({ url }) {
  return url === PAGE_SOURCE.baseUrl || /^(blob|about):/.test(url);
}

/** Shows an EPUB, or the text of a PDF, in the page built from webview/. */
function WebViewer({ source, onTerminate }) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { WebView } = useServices();
  const { channel, isAnnotationEnabled } = useReader();
  const webViewRef = useRef(null);
  const { isOpen, handleMessage } = usePageConnection(webViewRef, source);

  // These replace the system's selection menu, including Copy and Share.
  const annotationItems = [
    { key: 'highlight', label: t('notes.highlight') },
    { key: 'note', label: t('notes.add') },
  ];

  return (
    <SwipeArea>
      <WebView
        ref={webViewRef}
        source={PAGE_SOURCE}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isPageRequest}
        onOpenWindow={({ nativeEvent }) =>
          channel.emitEvent('externalLinkTapped', {
            url: nativeEvent.targetUrl,
          })
        }
        onMessage={handleMessage}
        onContentProcessDidTerminate={() => onTerminate({ wasOpen: isOpen })}
        onRenderProcessGone={() => onTerminate({ wasOpen: isOpen })}
        menuItems={isAnnotationEnabled ? annotationItems : []}
        onCustomMenuSelection={({ nativeEvent }) =>
          channel.emitEvent('selectionMenuPressed', { key: nativeEvent.key })
        }
        dataDetectorTypes={DATA_DETECTOR_TYPES}
        allowsLinkPreview={false}
        allowsInlineMediaPlayback
        // textScale already includes the system font scale.
        textZoom={100}
        bounces={false}
        overScrollMode="never"
        automaticallyAdjustContentInsets={false}
        style={{ backgroundColor: colors.page }}
      />
      {!isOpen && (
        <OpeningIndicator
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        />
      )}
    </SwipeArea>
  );
}

export default WebViewer;
