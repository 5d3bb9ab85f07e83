import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import CitationSheet from '../../components/CitationSheet';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/format';
import { getLanguageName } from '../../utils/languageName';
import ExpandableText from './ExpandableText';

function BookDescription({ title }) {
  const { t } = useTranslation('book');
  const [isCiting, setIsCiting] = useState(false);

  const details = joinDetails([
    title.language && getLanguageName(title.language),
    title.publicationYear && t('published', { year: title.publicationYear }),
    title.isbn && t('isbn', { isbn: title.isbn }),
    !title.unlimitedCopies && t('copies', { count: title.copiesTotal }),
  ]);

  return (
    <>
      <SectionHeader title={t('about')} />
      {Boolean(title.description) && (
        <ExpandableText text={title.description} />
      )}
      {details !== '' && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {details}
        </Text>
      )}
      <Button
        mode="tonal"
        isCompact
        icon="format-quote-close"
        label={t('common:citation.title')}
        onPress={() => setIsCiting(true)}
        style={styles.cite}
      />
      {isCiting && (
        <CitationSheet title={title} onClose={() => setIsCiting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cite: { alignSelf: 'flex-start' },
});

export default BookDescription;
