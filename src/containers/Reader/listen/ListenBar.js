import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useToast } from '../../../components/useToast';
import { SPACING } from '../../../theme';
import { useReader } from '../ReaderContext';
import BarSurface from '../toolbar/BarSurface';
import { useNarration } from './useNarration';

const RATES = [0.75, 1, 1.25, 1.5, 2];

function ListenBar({ onClose }) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { showMessage } = useToast();
  const { speechRate: rate, setSpeechRate } = useReader();
  const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];
  const { isPlaying, togglePlayback, selectSentence } = useNarration({
    rate,
    onFinish() {
      showMessage(t('listen.finished'));
      onClose();
    },
  });

  return (
    <BarSurface style={styles.bar}>
      <View style={[styles.side, styles.start]}>
        <Button
          mode="text"
          label={t('listen.rate', { rate })}
          aria-label={t('listen.rateLabel', { rate })}
          onPress={() => setSpeechRate(nextRate)}
        />
      </View>
      <IconButton
        icon="rewind"
        label={t('listen.previous')}
        onPress={() => selectSentence('previous')}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="onPrimary"
        label={t(isPlaying ? 'listen.pause' : 'listen.play')}
        onPress={togglePlayback}
        style={[styles.playButton, { backgroundColor: colors.primary }]}
      />
      <IconButton
        icon="fast-forward"
        label={t('listen.next')}
        onPress={() => selectSentence('next')}
      />
      <View style={[styles.side, styles.end]}>
        <IconButton icon="close" label={t('listen.stop')} onPress={onClose} />
      </View>
    </BarSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  side: { flexGrow: 1, minWidth: '18%' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  playButton: { width: 52, height: 52, marginHorizontal: SPACING.xs },
});

export default ListenBar;
