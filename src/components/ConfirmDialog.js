import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../theme';
import Button from './Button';
import Card from './Card';
import Overlay from './Overlay';
import OverlayTitle from './OverlayTitle';
import Text from './Text';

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
        <Card style={styles.card}>
          <ScrollView contentContainerStyle={styles.content}>
            <OverlayTitle title={title} />
            <Text color="onSurfaceVariant">{message}</Text>
            <View style={styles.actions}>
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
          </ScrollView>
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
  content: { gap: SPACING.sm, padding: 24, paddingBottom: SPACING.md },
  actions: { gap: SPACING.xs, marginTop: SPACING.md },
});

export default ConfirmDialog;
