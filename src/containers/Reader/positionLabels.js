import { formatPercent, joinDetails, joinLabel } from '../../utils/format';
import { truncateText } from '../../utils/truncateText';

const MAX_CHAPTER_LABEL_LENGTH = 200;

/** "Opening the Box · Page 12"; empty without a chapter and a page. */
export function formatLocation(t, { chapterLabel, pageLabel }) {
  return joinDetails([
    chapterLabel && truncateText(chapterLabel, MAX_CHAPTER_LABEL_LENGTH),
    pageLabel && t('page', { page: pageLabel }),
  ]);
}

/** The position as a screen reader speaks it. */
export function describePosition(t, position) {
  const { chapterLabel, pageLabel, progress, minutesLeft } = position;
  return joinLabel([
    chapterLabel,
    pageLabel && t('page', { page: pageLabel }),
    t('common:percentRead', { percent: formatPercent(progress) }),
    minutesLeft !== null && t('minutesLeft', { count: minutesLeft }),
  ]);
}

export function formatProgress(t, progress) {
  return t('percent', { percent: formatPercent(progress) });
}

/** The location on one line and the page's first words on the next. */
export function formatBookmarkLabel(t, position) {
  return [formatLocation(t, position), position.excerpt]
    .filter(Boolean)
    .join('\n');
}
