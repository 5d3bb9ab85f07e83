import { StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Button from '../../components/Button';
import ContentColumn from '../../components/ContentColumn';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsOffline } from '../../store/connection';
import { useSession } from '../../store/session';
import { SPACING } from '../../theme';

/** Asks for the password again without blocking downloaded books. */
function ExpiredSessionBar() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { status } = useSession();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isVisible = status === 'expired' && !isOffline && isFocused;
  useAnnouncement(isVisible && t('expired.message'));

  if (!isVisible) {
    return null;
  }
  return (
    <View style={{ backgroundColor: colors.tertiaryContainer }}>
      <ContentColumn style={styles.content}>
        <Row
          trailing={
            <Button
              isCompact
              label={t('expired.action')}
              onPress={() => navigation.navigate('SignIn')}
            />
          }>
          <Text variant="bodySmall" color="onTertiaryContainer">
            {t('expired.message')}
          </Text>
        </Row>
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});

export default ExpiredSessionBar;
