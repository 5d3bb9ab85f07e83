import { View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import { EDUCATION_LEVELS } from '../../constants';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';

function EducationLevelField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'educationLevel' });

  return (
    <View>
      <Caption>{t('educationLevel')}</Caption>
      <ChipRow label={t('educationLevel')} isWrapped>
        {[...EDUCATION_LEVELS, 'none'].map(level => (
          <Chip
            key={level}
            label={t(`levels.${level}`)}
            isSelected={level === field.value}
            onPress={() => field.onChange(level)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export default EducationLevelField;
