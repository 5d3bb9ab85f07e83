import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { SPACING } from '../../../theme';

function FirstTitleCard() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  return (
    <Card color="heroContainer" style={styles.card}>
      <Text role="heading" variant="heading" color="onHeroContainer">
        {t('overview.firstTitle.title')}
      </Text>
      <Text variant="bodySmall" color="onHeroContainer">
        {t('titles.empty.message')}
      </Text>
      <Button
        mode="accent"
        label={t('overview.firstTitle.action')}
        onPress={() => navigation.navigate('AdminTitle')}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg },
  action: { marginTop: SPACING.md },
});

export default FirstTitleCard;
