import { useTranslation } from 'react-i18next';

import { useAnnotationActions } from '../../../store/annotations';
import { truncateText } from '../../../utils/truncateText';
import { formatLocation } from '../positionLabels';
import { useReader } from '../ReaderContext';

const MAX_QUOTE_LENGTH = 2000;

/** Returns a function that saves a selection as a highlight without a note. */
export function useCreateAnnotation() {
  const { t } = useTranslation('reader');
  const { title } = useReader();
  const { addAnnotation } = useAnnotationActions(title.id);

  return (selection, colour = 'yellow') =>
    addAnnotation({
      locatorRange: selection.locatorRange,
      quote: truncateText(selection.quote, MAX_QUOTE_LENGTH),
      progress: selection.progress,
      colour,
      note: null,
      label: formatLocation(t, selection),
    });
}
