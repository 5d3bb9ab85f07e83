import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { BORROW_POINTS, MAX_ACTIVE_LOANS } from '../../constants';
import { SPACING } from '../../theme';
import { getBrowseRoute } from '../../utils/routes';

function StartBorrowingCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <Card color="heroContainer" style={styles.card}>
      <Text role="heading" variant="heading" color="onHeroContainer">
        {t('noLoans.title')}
      </Text>
      <Text variant="bodySmall" color="onHeroContainer">
        {t('noLoans.message', {
          limit: MAX_ACTIVE_LOANS,
          points: BORROW_POINTS,
        })}
      </Text>
      <Button
        mode="accent"
        label={t('common:browseBooks')}
        onPress={() => navigation.navigate(...getBrowseRoute())}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl },
  action: { alignSelf: 'flex-start', marginTop: SPACING.md },
});

export default StartBorrowingCard;
