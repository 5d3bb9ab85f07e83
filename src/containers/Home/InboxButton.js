import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import IconButton from '../../components/IconButton';
import { useUnreadNotificationCount } from '../../store/inbox';

function InboxButton() {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t('inbox.open', { count: unreadCount })}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.error, borderColor: colors.background },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 8,
    end: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: 7,
    pointerEvents: 'none',
  },
});

export default InboxButton;
