import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Caption from '../../../components/Caption';
import ChipRow from '../../../components/ChipRow';
import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../theme';
import { REWARD_ICONS } from '../../../utils/rewardIcons';

const RING_WIDTH = 3;

function IconOption({ value, isSelected, onPress }) {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      label={t(`reward.icons.${value}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        { borderColor: isSelected ? colors.primary : colors.transparent },
      ]}>
      <IconTile
        icon={REWARD_ICONS[value]}
        tone={isSelected ? 'warning' : 'neutral'}
      />
    </Touchable>
  );
}

function RewardIconField({ control }) {
  const { t } = useTranslation('admin');
  const { field } = useController({ control, name: 'icon' });

  return (
    <View>
      <Caption>{t('reward.icon')}</Caption>
      <ChipRow label={t('reward.icon')} isWrapped>
        {Object.keys(REWARD_ICONS).map(value => (
          <IconOption
            key={value}
            value={value}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    marginTop: SPACING.xs,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.input + RING_WIDTH,
  },
});

export default RewardIconField;
