import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../theme';
import Button from './Button';
import Card from './Card';
import Overlay from './Overlay';
import OverlayTitle from './OverlayTitle';
import Text from './Text';
import { useShortWindow } from './useShortWindow';

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const isShortWindow = useShortWindow();

  async function handleConfirm() {
    try {
      await onConfirm();
    } finally {
      onClose();
    }
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.centered}>
        <Card style={[styles.card, isShortWindow && styles.wideCard]}>
          <ScrollView contentContainerStyle={styles.content}>
            <OverlayTitle title={title} />
            <Text color="onSurfaceVariant">{message}</Text>
          </ScrollView>
          <View style={[styles.actions, isShortWindow && styles.actionRow]}>
            <Button
              mode={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={handleConfirm}
            />
            <Button
              mode="text"
              label={cancelLabel ?? t('cancel')}
              onPress={onClose}
            />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    padding: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
  },
  wideCard: { maxWidth: 520 },
  content: { gap: SPACING.sm, padding: 24, paddingBottom: SPACING.md },
  actions: {
    gap: SPACING.xs,
    paddingHorizontal: 24,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  actionRow: { flexDirection: 'row-reverse', paddingBottom: SPACING.xl },
});

export default ConfirmDialog;
