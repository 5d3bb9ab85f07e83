import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LegendList } from '@legendapp/list/react-native';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../theme';
import Divider from './Divider';
import ErrorState from './ErrorState';
import SkeletonCards from './SkeletonCards';
import SkeletonList from './SkeletonList';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

const ESTIMATED_ROW_HEIGHT = 120;

function Gap() {
  return <View style={styles.gap} />;
}

function Placeholder({ query, empty, hasDividers }) {
  if (query.isLoading) {
    return hasDividers ? <SkeletonList /> : <SkeletonCards />;
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return empty;
}

/**
 * A virtualized, paged list with its loading, error and empty states.
 * `renderItem` receives the item.
 */
function QueryList({
  query,
  renderItem,
  getKey = item => item.id,
  empty,
  header,
  footer,
  hasDividers,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <LegendList
      ref={listRef}
      data={query.items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      // LegendList renders a row again only when its item or extraData changes.
      extraData={renderItem}
      recycleItems={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ItemSeparatorComponent={hasDividers ? Divider : Gap}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={
        <Placeholder query={query} empty={empty} hasDividers={hasDividers} />
      }
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t('loading')}
              color={colors.primary}
              style={styles.spinner}
            />
          )}
          {footer}
        </View>
      }
      // A hidden list can measure its rows as empty, and would load every page.
      onEndReached={() => navigation.isFocused() && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  gap: { height: SPACING.md },
  spinner: { padding: SPACING.lg },
});

export default QueryList;
