import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { FONT_FAMILIES } from '../../../theme';
import { useReader } from '../ReaderContext';

const LINE_HEIGHT_RATIO = 1.55;

function FootnoteSheet({ footnote, onJump, onClose }) {
  const { t } = useTranslation('reader');
  const { body } = useTheme().fonts;
  const { settings } = useReader();
  const fontSize = (body.fontSize * settings.fontSize) / 100;

  return (
    <Sheet title={t('footnote.title')} onClose={onClose}>
      <Text
        style={{
          fontFamily: FONT_FAMILIES[settings.fontFamily] ?? body.fontFamily,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
        }}>
        {footnote.text}
      </Text>
      <Button
        mode="tonal"
        label={t('footnote.open')}
        onPress={() => onJump({ href: footnote.href })}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});

export default FootnoteSheet;
