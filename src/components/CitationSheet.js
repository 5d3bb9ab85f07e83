import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../ServicesContext';
import { SPACING } from '../theme';
import { CITATION_STYLES, formatCitation } from '../utils/citation';
import Button from './Button';
import Caption from './Caption';
import Card from './Card';
import Segments from './Segments';
import Sheet from './Sheet';
import Text from './Text';

function CitationSheet({ title, pageLabel, sectionLabel, onClose }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const [style, setStyle] = useState(CITATION_STYLES[0]);
  const citation = formatCitation({ title, style, pageLabel, sectionLabel });

  return (
    <Sheet
      title={
        pageLabel || sectionLabel
          ? t('citation.pageTitle')
          : t('citation.title')
      }
      onClose={onClose}>
      <Segments
        role="radio"
        label={t('citation.style')}
        options={CITATION_STYLES.map(value => ({
          value,
          label: t(`citation.styles.${value}`),
        }))}
        value={style}
        onChange={setStyle}
      />
      <Card color="surfaceVariant" style={styles.citation}>
        <Text variant="quote" selectable>
          {citation}
        </Text>
      </Card>
      <Caption>{t('citation.hint')}</Caption>
      <Button
        icon="share-variant"
        label={t('citation.share')}
        onPress={() =>
          share.shareText({ title: title.title, message: citation })
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  citation: { padding: SPACING.lg },
});

export default CitationSheet;
