import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

function OpeningIndicator({ style }) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();

  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator
        accessible
        aria-label={t('opening')}
        size="large"
        color={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default OpeningIndicator;
