import { useTranslation } from 'react-i18next';

import { EDUCATION_LEVELS } from '../../constants';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';

/** Selects one education level; null stands for all levels. */
function LevelChips({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipRow label={t('educationLevel')}>
      {[null, ...EDUCATION_LEVELS].map(level => (
        <Chip
          key={level}
          label={t(`levels.${level ?? 'all'}`)}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </ChipRow>
  );
}

export default LevelChips;
