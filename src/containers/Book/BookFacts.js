import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Text from '../../components/Text';
import { useLargeText } from '../../components/useLargeText';
import { EDUCATION_LEVELS } from '../../constants';
import { SPACING } from '../../theme';
import { formatMegabytes, formatNumber, joinLabel } from '../../utils/format';

function describeLevels(levels, t) {
  if (levels.length === EDUCATION_LEVELS.length) {
    return t('common:levels.all');
  }
  return joinLabel(levels.map(level => t(`common:levels.${level}`)));
}

function BookFacts({ title }) {
  const { t } = useTranslation('book');
  const { colors } = useTheme();
  const isLargeText = useLargeText();

  const facts = [
    { name: 'format', value: t(`common:formats.${title.format}`) },
    { name: 'pages', value: title.pageCount && formatNumber(title.pageCount) },
    {
      name: 'size',
      value: t('common:megabytes', {
        size: formatMegabytes(title.fileSizeBytes),
      }),
    },
    { name: 'level', value: describeLevels(title.levels, t) },
  ].filter(fact => fact.value);

  return (
    <View style={styles.facts}>
      {facts.map(({ name, value }, index) => (
        <View
          key={name}
          accessible
          style={[
            styles.fact,
            isLargeText ? styles.halfWidth : index > 0 && styles.divided,
            { borderColor: colors.outlineVariant },
          ]}>
          <Text variant="label" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {t(`facts.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  fact: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.xs },
  halfWidth: { minWidth: '50%' },
  divided: { borderStartWidth: 1 },
});

export default BookFacts;
