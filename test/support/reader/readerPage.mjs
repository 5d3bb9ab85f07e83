import { readFileSync } from 'node:fs';

export const READER_PAGE_URL = 'https://reader.invalid/';

export const DEFAULT_SETTINGS = {
  textScale: 1,
  fontFamily: 'serif',
  lineSpacing: 'normal',
  mode: 'paged',
  colors: {
    background: '#FFFDF9',
    text: '#1F2423',
    link: '#14403F',
    mark: '#F2B33D',
    highlights: { yellow: '#F7D760', green: '#93D6A4', blue: '#96C8F2' },
  },
  isDark: false,
  isAnnotationEnabled: true,
  isScreenReaderEnabled: false,
  isMotionReduced: true,
};

export const DARK_SETTINGS = {
  colors: {
    ...DEFAULT_SETTINGS.colors,
    background: '#121817',
    text: '#D8DEDC',
    link: '#8FD3CC',
  },
  isDark: true,
};

export const LABELS = {
  bookTitle: 'Sample Book',
  nextChapter: 'Next chapter',
  page: 'Page %d',
};

/** Returns the HTML that `npm run build:webview` wrote. Node cannot import that module, whose package is CommonJS. */
export function readReaderPage() {
  const source = readFileSync('src/assets/generated/readerPage.js', 'utf8');
  return JSON.parse(
    source.slice(source.indexOf('"'), source.lastIndexOf('"') + 1),
  );
}
