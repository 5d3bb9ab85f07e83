import { useTranslation } from 'react-i18next';

import { useAnnotationActions } from '../../../store/annotations';
import { formatLocation, truncateText } from '../positionLabels';
import { useReader } from '../ReaderContext';

const MAX_QUOTE_LENGTH = 2000;

/** Returns a function that saves a selection as a highlight without a note. */
export function useCreateAnnotation() {
  const { t } = useTranslation('reader');
  const { title, channel } = useReader();
  const { addAnnotation } = useAnnotationActions(title.id);

  return ({ locatorRange, quote, progress }, colour = 'yellow') =>
    addAnnotation({
      locatorRange,
      quote: truncateText(quote, MAX_QUOTE_LENGTH),
      progress,
      colour,
      note: null,
      label: formatLocation(t, channel.getPosition()),
    });
}
