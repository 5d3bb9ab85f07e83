import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { SPACING } from '../../../theme';
import { useReader } from '../ReaderContext';
import BookmarkButton from './BookmarkButton';
import { MAX_TOOLBAR_FONT_SCALE } from './ToolbarButton';

function TopBar({ onOpenSheet }) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { title, publication, setIsTextView } = useReader();

  function openSearch() {
    setIsTextView(true);
    onOpenSheet({ name: 'search' });
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: insets.top + 2,
          paddingLeft: insets.left + SPACING.sm,
          paddingRight: insets.right + SPACING.xs,
          backgroundColor: colors.page,
        },
      ]}>
      <IconButton
        icon="arrow-left"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.title}>
        {title.title}
      </Text>
      {publication && (
        <>
          {title.hasText && (
            <IconButton
              icon="magnify"
              label={t('toolbar.search')}
              onPress={openSearch}
            />
          )}
          <BookmarkButton />
          <IconButton
            icon="dots-vertical"
            label={t('menu.title')}
            onPress={() => onOpenSheet({ name: 'menu' })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  title: { flex: 1, marginHorizontal: SPACING.xs },
});

export default TopBar;
