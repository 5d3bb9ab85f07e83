import { Image } from 'react-native';

import DateTimePicker from './DateTimePicker';
import { keyboardComponents } from './keyboardComponents';
import PdfView from './pdf/PdfView';
import WebView from './WebView';

export const browserComponents = {
  ...keyboardComponents,
  // The browser's HTTP cache does the caching.
  CachedImage: Image,
  DateTimePicker,
  PdfView,
  WebView,
};
