import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useServices } from '../../../ServicesContext';
import { describePosition } from '../positionLabels';
import { useReader } from '../ReaderContext';
import { usePosition, useViewerEvent } from '../viewer/viewerHooks';

function ChapterButtons() {
  const { t } = useTranslation('reader');
  const { accessibility } = useServices();
  const { channel, isPdfPageView } = useReader();
  const hasPrevious = usePosition(
    channel,
    position => position.hasPreviousChapter,
  );
  const hasNext = usePosition(channel, position => position.hasNextChapter);

  function announcePosition() {
    accessibility.announce(describePosition(t, channel.getPosition()));
  }

  // The PDF view moves no focus, so a new page would otherwise be silent.
  useViewerEvent(channel, 'positionChanged', ({ reason }) => {
    if (isPdfPageView && (reason === 'turn' || reason === 'jump')) {
      announcePosition();
    }
  });

  function turnChapter(direction) {
    channel.sendCommand('turnChapter', { direction });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-previous"
        label={t('toolbar.previousChapter')}
        isDisabled={!hasPrevious}
        onPress={() => turnChapter('previous')}
      />
      <Button
        mode="text"
        label={t('toolbar.announcePosition')}
        onPress={announcePosition}
      />
      <IconButton
        icon="skip-next"
        label={t('toolbar.nextChapter')}
        isDisabled={!hasNext}
        onPress={() => turnChapter('next')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default ChapterButtons;
