import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useServices } from '../../ServicesContext';
import { useNotificationPermission } from '../../store/inbox';
import { SPACING } from '../../theme';

function PermissionHelp() {
  const { t } = useTranslation('settings');
  const { platform } = useServices();
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();
  const [hasRequested, setHasRequested] = useState(false);

  if (permission === null || permission === 'granted') {
    return null;
  }

  // Android also reports 'denied' before it has ever asked the user.
  const canRequest =
    !hasRequested && (permission === 'undetermined' || platform === 'android');
  const step = canRequest ? 'request' : 'openSettings';

  async function requestSystemPermission() {
    await requestPermission();
    setHasRequested(true);
  }

  return (
    <Card color="tertiaryContainer" style={styles.card}>
      <Text variant="bodySmall" color="onTertiaryContainer">
        {t(`permission.${step}.message`)}
      </Text>
      <Button
        isCompact
        label={t(`permission.${step}.action`)}
        onPress={canRequest ? requestSystemPermission : openSettings}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.lg },
});

export default PermissionHelp;
