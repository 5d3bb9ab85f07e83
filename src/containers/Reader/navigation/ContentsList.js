import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../theme';
import { joinLabel } from '../../../utils/format';
import { formatProgress } from '../positionLabels';
import SheetList from '../SheetList';

const ROW_HEIGHT = 54;
const MAX_INDENT_DEPTH = 3;
const CURRENT_ROW_VIEW_POSITION = 0.4;

function ContentsRow({ entry, isCurrent, onJump }) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { label, href, depth, progress } = entry;
  const percent = formatProgress(t, progress);
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * SPACING.xl;
  const variant = depth === 0 ? 'body' : 'bodySmall';

  return (
    <Touchable
      label={joinLabel([label, percent, isCurrent && t('contents.current')])}
      onPress={() => onJump(href ? { href } : { progress })}
      style={[
        styles.row,
        { paddingStart: SPACING.md + indent },
        isCurrent && { backgroundColor: colors.secondaryContainer },
      ]}>
      <Text
        variant={isCurrent ? 'label' : variant}
        color={isCurrent ? 'onSecondaryContainer' : 'onSurface'}
        style={styles.label}>
        {label}
      </Text>
      <Text
        variant="bodySmall"
        color={isCurrent ? 'onSecondaryContainer' : 'onSurfaceVariant'}>
        {percent}
      </Text>
    </Touchable>
  );
}

function ContentsList({ contents, chapterId, isSheetOpen, onJump }) {
  const { t } = useTranslation('reader');
  const currentIndex = contents.findIndex(entry => entry.id === chapterId);
  const listRef = useRef(null);

  // The sheet locks its list at the top until it has finished opening.
  useEffect(() => {
    if (isSheetOpen && currentIndex > 0) {
      listRef.current.scrollToIndex({
        index: currentIndex,
        viewPosition: CURRENT_ROW_VIEW_POSITION,
        animated: false,
      });
    }
  }, [isSheetOpen, currentIndex]);

  return (
    <SheetList
      ref={listRef}
      data={contents}
      extraData={chapterId}
      estimatedItemSize={ROW_HEIGHT}
      renderItem={({ item }) => (
        <ContentsRow
          entry={item}
          isCurrent={item.id === chapterId}
          onJump={onJump}
        />
      )}
      empty={{
        icon: 'format-list-bulleted',
        title: t('contents.emptyTitle'),
        message: t('contents.emptyMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  label: { flex: 1 },
});

export default ContentsList;
