import CachedImage from './CachedImage';
import DateTimePicker from './DateTimePicker';
import { keyboardComponents } from './keyboardComponents';
import PdfView from './pdf/PdfView';
import WebView from './WebView';

export const browserComponents = {
  ...keyboardComponents,
  CachedImage,
  DateTimePicker,
  PdfView,
  WebView,
};
