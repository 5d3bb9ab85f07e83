import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import ContentColumn from '../../components/ContentColumn';
import Text from '../../components/Text';
import { useLargeText } from '../../components/useLargeText';
import { useShortWindow } from '../../components/useShortWindow';
import { SPACING } from '../../theme';
import Logo from './Logo';
import WelcomeArtwork from './WelcomeArtwork';

function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const isShortWindow = useShortWindow();
  const isLargeText = useLargeText();

  return (
    <SafeAreaView
      style={[styles.fill, { backgroundColor: colors.heroContainer }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView contentContainerStyle={styles.grow}>
        <ContentColumn style={styles.content}>
          <View style={styles.brand}>
            <Logo size={42} />
            <View style={styles.fill}>
              <Text variant="pageTitle" color="onHeroContainer">
                {t('common:appName')}
              </Text>
              <Text variant="caption" color="onHeroContainer">
                {t('common:libraryName')}
              </Text>
            </View>
          </View>
          <View style={styles.introduction}>
            {!isShortWindow && !isLargeText && <WelcomeArtwork />}
            <Text role="heading" variant="display" color="onHeroContainer">
              {t('welcome.headline')}
            </Text>
            <Text color="onHeroContainer">{t('welcome.message')}</Text>
          </View>
        </ContentColumn>
      </ScrollView>
      <ContentColumn style={styles.actions}>
        <Button
          mode="accent"
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          mode="outlinedOnHero"
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ContentColumn>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  actions: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
});

export default WelcomeScreen;
