import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import OverlayTitle from './OverlayTitle';
import { useContentPadding } from './useContentPadding';

const TALL_SNAP_POINTS = ['85%'];

// The library's own background and handle are focus stops named "Bottom Sheet".
function SheetBackground({ style }) {
  const { colors, borderWidth } = useTheme();

  return (
    <View
      style={[
        style,
        styles.background,
        {
          borderWidth,
          borderColor: colors.outlineVariant,
          backgroundColor: colors.surface,
          boxShadow: `0 -4px 24px ${colors.softShadow}`,
        },
      ]}
    />
  );
}

function SheetHandle() {
  const { colors } = useTheme();

  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. It fits and scrolls its
 * children; with `isTall` it has a fixed height and they bring their own list.
 * `onOpen` is called once, when the opening animation has ended.
 */
function Sheet({
  title,
  actions,
  isTall,
  isBackdropClear,
  onOpen,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const contentPadding = useContentPadding();
  const hasOpenedRef = useRef(false);

  function handleIndexChange(index) {
    if (onOpen && index >= 0 && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      // With reduced motion the index changes before the sheet has moved.
      requestAnimationFrame(() => onOpen());
    }
  }

  const header = (
    <View style={styles.header}>
      <OverlayTitle title={title} style={styles.fill} />
      {actions}
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );

  return (
    <Overlay label={title} isBackdropClear={isBackdropClear} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.sm}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={handleIndexChange}
        onClose={onClose}
        style={{
          marginHorizontal: Math.max((width - MAX_CONTENT_WIDTH) / 2, 0),
        }}>
        {isTall ? (
          <View style={styles.fill}>
            <View style={styles.gutters}>{header}</View>
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={contentPadding}>
              {header}
              <View style={styles.content}>{children}</View>
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 2 },
  handle: { width: 36, height: 4, borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -SPACING.md,
    marginBottom: SPACING.xs,
  },
  gutters: { paddingHorizontal: SPACING.xl },
  content: { gap: SPACING.md },
  fill: { flex: 1 },
});

export default Sheet;
