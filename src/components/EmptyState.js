import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import Button from './Button';
import ShelfArtwork from './ShelfArtwork';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useShortWindow } from './useShortWindow';

function EmptyState({
  icon = 'plus',
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const isShortWindow = useShortWindow();
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      {!isShortWindow && <ShelfArtwork icon={icon} style={styles.artwork} />}
      <Text role="heading" variant="pageTitle" isCentered style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      )}
      {onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  artwork: { marginTop: 64 },
  title: { marginTop: SPACING.lg },
  action: { minWidth: 140, marginTop: SPACING.md },
});

export default EmptyState;
