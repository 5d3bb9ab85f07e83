import { View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Caption from '../../../components/Caption';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { EDUCATION_LEVELS } from '../../../constants';

function LevelsField({ control }) {
  const { t } = useTranslation('admin');
  const { field } = useController({ control, name: 'levels' });
  const isSelected = level => field.value.includes(level);

  // Keeps the server's order, so that an unchanged selection compares equal.
  function toggleLevel(toggledLevel) {
    field.onChange(
      EDUCATION_LEVELS.filter(level =>
        level === toggledLevel ? !isSelected(level) : isSelected(level),
      ),
    );
  }

  return (
    <View>
      <Caption>{t('title.fields.levels')}</Caption>
      <ChipRow role="group" label={t('title.fields.levels')} isWrapped>
        {EDUCATION_LEVELS.map(level => (
          <Chip
            key={level}
            role="checkbox"
            label={t(`common:levels.${level}`)}
            isSelected={isSelected(level)}
            onPress={() => toggleLevel(level)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export default LevelsField;
