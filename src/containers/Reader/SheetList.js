import { StyleSheet, View } from 'react-native';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { LegendList } from '@legendapp/list/react-native';

import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { useContentPadding } from '../../components/useContentPadding';
import { SPACING } from '../../theme';

function EmptyList({ icon, title, message }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone="primary" size={56} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

/** The list of a tall Sheet. `empty` is `{icon, title, message}` or null. */
function SheetList({ empty, ...listProps }) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  const contentPadding = useContentPadding();

  return (
    <LegendList
      renderScrollComponent={ScrollComponent}
      keyExtractor={item => String(item.id)}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={empty && <EmptyList {...empty} />}
      contentContainerStyle={contentPadding}
      style={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  empty: { alignItems: 'center', gap: SPACING.sm, paddingTop: 48 },
});

export default SheetList;
