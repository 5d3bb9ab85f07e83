import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { useLargeText } from '../../components/useLargeText';
import { SPACING } from '../../theme';

function AccountSummary({ user, onEdit }) {
  const { t } = useTranslation('profile');
  const isLargeText = useLargeText();
  const [initial] = user.displayName.toUpperCase();

  return (
    <View style={styles.summary}>
      {!isLargeText && <IconTile isRound text={initial} size={52} />}
      <View accessible style={styles.texts}>
        <Text variant="heading">{user.displayName}</Text>
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.6}>
          {user.email}
        </Text>
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('screens.EditProfile')}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

export default AccountSummary;
