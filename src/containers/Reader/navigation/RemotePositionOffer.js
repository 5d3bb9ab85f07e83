import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useRemotePosition } from '../../../store/readingState';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { useReader } from '../ReaderContext';

/** Offers a newer position from another device, and never jumps by itself. */
function RemotePositionOffer() {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { title, channel, publication } = useReader();
  const { position, dismissPosition } = useRemotePosition(title.id);
  const message =
    publication &&
    position &&
    t('remotePosition.message', { percent: formatPercent(position.progress) });

  useAnnouncement(message);

  if (!message) {
    return null;
  }

  function acceptPosition() {
    channel.sendCommand('goTo', { target: position });
    dismissPosition();
  }

  return (
    <Card
      style={[
        styles.card,
        {
          top: insets.top + MIN_TARGET_SIZE + SPACING.sm,
          boxShadow: `0 4px 24px ${colors.softShadow}`,
        },
      ]}>
      <Text>{message}</Text>
      <View style={styles.actions}>
        <Button
          mode="text"
          label={t('remotePosition.dismiss')}
          onPress={dismissPosition}
        />
        <Button
          isCompact
          label={t('remotePosition.accept')}
          onPress={acceptPosition}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    zIndex: 2,
    alignSelf: 'center',
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});

export default RemotePositionOffer;
