import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Text from '../../../components/Text';
import { FONT_FAMILIES } from '../../../theme';
import OptionTiles from './OptionTiles';

const FONTS = ['system', 'serif', 'sans', 'dyslexic'];

function FontPicker({ value, onChange }) {
  const { t } = useTranslation('reader');
  const { colors, fonts } = useTheme();

  const options = FONTS.map(font => {
    const label = t(`settings.fonts.${font}`);
    const color = font === value ? 'onSecondaryContainer' : 'onSurface';
    const fontFamily = FONT_FAMILIES[font] ?? fonts.body.fontFamily;
    return {
      value: font,
      label,
      background: font === value ? colors.secondaryContainer : colors.surface,
      content: (
        <>
          <Text color={color} style={[styles.sample, { fontFamily }]}>
            {t('settings.fontSample')}
          </Text>
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </>
      ),
    };
  });

  return (
    <OptionTiles
      label={t('settings.font')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  sample: { fontSize: 22, lineHeight: 34 },
});

export default FontPicker;
