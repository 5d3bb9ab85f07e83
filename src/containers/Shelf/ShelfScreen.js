import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import Text from '../../components/Text';
import Toolbar from '../../components/Toolbar';
import { MAX_ACTIVE_LOANS } from '../../constants';
import { useLoans } from '../../store/loans';
import { SPACING } from '../../theme';
import HistoryList from './HistoryList';
import HoldList from './HoldList';
import LoanList from './LoanList';

const LISTS = { loans: LoanList, queue: HoldList, history: HistoryList };

function ShelfScreen({ navigation, route }) {
  const { t } = useTranslation('shelf');
  const loanCount = useLoans().items.length;
  const { segment } = route.params;
  const List = LISTS[segment];

  return (
    <Screen
      isTabRoot
      title={t('common:tabs.ShelfTab')}
      actions={
        loanCount > 0 && (
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
            style={styles.loanCount}>
            {t('loanCount', { count: loanCount, limit: MAX_ACTIVE_LOANS })}
          </Text>
        )
      }>
      <Toolbar>
        <Segments
          label={t('common:tabs.ShelfTab')}
          options={Object.keys(LISTS).map(value => ({
            value,
            label: t(`${value}.title`),
          }))}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </Toolbar>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loanCount: { marginEnd: SPACING.sm },
});

export default ShelfScreen;
