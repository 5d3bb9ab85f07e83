import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

function ScreenHeader({ title, titleLineCount = 2, isTabRoot, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, isTabRoot && styles.tabRootHeader]}>
      {!isTabRoot && (
        <IconButton
          icon="arrow-left"
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={isTabRoot ? styles.tabRootTitle : styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isTabRoot ? 'screenTitle' : 'heading'}
            maxFontSizeMultiplier={1.3}
            numberOfLines={titleLineCount}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    paddingVertical: 6,
  },
  tabRootHeader: {
    flexWrap: 'wrap',
    paddingStart: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  // With flexShrink too, Yoga would never wrap the actions.
  tabRootTitle: { flexGrow: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});

export default ScreenHeader;
