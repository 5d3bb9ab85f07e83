import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Caption from '../../../components/Caption';
import MarkedText from '../../../components/MarkedText';
import ProgressBar from '../../../components/ProgressBar';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { SPACING } from '../../../theme';
import ExcerptRow from '../ExcerptRow';
import { formatLocation } from '../positionLabels';
import SheetList from '../SheetList';

function getSummary(t, { results, isSearching, isDone, isTruncated }) {
  const count = results.length;
  if (isSearching) {
    return t('search.searching', { count });
  }
  if (isDone) {
    return t(isTruncated ? 'search.truncated' : 'search.results', { count });
  }
  return null;
}

function getEmptyState(t, { isSearching, isDone }) {
  if (isSearching) {
    return null;
  }
  return {
    icon: 'magnify',
    title: t(isDone ? 'search.emptyTitle' : 'search.hintTitle'),
    message: t(isDone ? 'search.emptyMessage' : 'search.hintMessage'),
  };
}

function SearchSheet({ search, onJump, onClose }) {
  const { t } = useTranslation('reader');
  const inputRef = useRef(null);
  const summary = getSummary(t, search);

  useAnnouncement(search.isDone ? summary : null);

  // The keyboard would cover the results of an earlier search.
  function focusEmptyInput() {
    if (search.query === '') {
      inputRef.current?.focus();
    }
  }

  return (
    <Sheet
      title={t('search.title')}
      isTall
      onOpen={focusEmptyInput}
      onClose={onClose}>
      <View style={styles.header}>
        <SearchField
          ref={inputRef}
          label={t('toolbar.search')}
          value={search.query}
          onChange={search.setQuery}
          isInSheet
        />
        {summary && <Caption>{summary}</Caption>}
        {search.isSearching && <ProgressBar value={search.progress} />}
      </View>
      <SheetList
        key={search.searchId}
        data={search.results}
        keyExtractor={(result, index) => String(index)}
        renderItem={({ item }) => (
          <ExcerptRow
            location={formatLocation(t, item)}
            progress={item.progress}
            spokenText={item.text}
            onPress={() => onJump(item)}>
            <MarkedText text={item.text} matches={item.matches} />
          </ExcerptRow>
        )}
        empty={getEmptyState(t, search)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
});

export default SearchSheet;
