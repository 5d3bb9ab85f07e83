import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { formatPercent } from '../../../utils/format';

function JumpBackButton({ origin, onPress, style }) {
  const { t } = useTranslation('reader');
  const { pageLabel, progress } = origin;

  return (
    <Button
      icon="arrow-u-left-top"
      isCompact
      label={
        pageLabel
          ? t('jump.backToPage', { page: pageLabel })
          : t('jump.backToPercent', { percent: formatPercent(progress) })
      }
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});

export default JumpBackButton;
