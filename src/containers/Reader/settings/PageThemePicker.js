import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { READER_COLORS, SPACING } from '../../../theme';
import OptionTiles from './OptionTiles';

function PageThemePicker({ value, onChange }) {
  const { t } = useTranslation('reader');

  const options = Object.entries(READER_COLORS).map(([name, pageColors]) => {
    const label = t(`settings.pageThemes.${name}`);
    const textStyle = { color: pageColors.text };
    return {
      value: name,
      label,
      background: pageColors.background,
      content: (
        <View style={styles.content}>
          {name === value && <Icon name="check" size={18} style={textStyle} />}
          <Text variant="label" style={textStyle}>
            {label}
          </Text>
        </View>
      ),
    };
  });

  return (
    <OptionTiles
      label={t('settings.pageTheme')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default PageThemePicker;
