import { useMemo, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { useToast } from '../../components/useToast';
import Annotations from './annotations/Annotations';
import RemotePositionOffer from './navigation/RemotePositionOffer';
import { useExternalLinks } from './navigation/useExternalLinks';
import { ReaderContext } from './ReaderContext';
import ReaderSheets from './ReaderSheets';
import { createReaderTheme } from './settings/readerTheme';
import Toolbars from './toolbar/Toolbars';
import { useReadingSession } from './useReadingSession';
import BookViewer from './viewer/BookViewer';
import { useViewerEvent } from './viewer/viewerHooks';

function ReadingView({ onFailure, ...sessionOptions }) {
  const appTheme = useTheme();
  const isFocused = useIsFocused();
  const { showError } = useToast();
  const session = useReadingSession(sessionOptions);
  const [sheet, setSheet] = useState(null);
  const { channel, publication, settings, isAnnotationEnabled } = session;
  const theme = useMemo(
    () => createReaderTheme(appTheme, settings.pageTheme),
    [appTheme, settings.pageTheme],
  );

  useExternalLinks(channel);
  useViewerEvent(channel, 'footnoteOpened', footnote =>
    setSheet({ name: 'footnote', footnote }),
  );
  useViewerEvent(channel, 'failed', failure => {
    if (failure.code === 'target_not_found') {
      showError(failure);
    } else {
      onFailure(failure.code);
    }
  });

  return (
    <ThemeProvider theme={theme}>
      <ReaderContext value={session}>
        <View style={[styles.screen, { backgroundColor: theme.colors.page }]}>
          {isFocused && (
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
          )}
          <Toolbars onOpenSheet={setSheet}>
            <BookViewer />
          </Toolbars>
          <RemotePositionOffer />
          {publication && isAnnotationEnabled && (
            <Annotations onOpenSheet={setSheet} />
          )}
          {publication && <ReaderSheets sheet={sheet} onChange={setSheet} />}
        </View>
      </ReaderContext>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});

export default ReadingView;
