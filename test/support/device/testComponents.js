import { Image, View } from 'react-native';

import { keyboardComponents } from '../../../dev/fakes/components/keyboardComponents';
import TestPdfView from './TestPdfView';
import TestWebView from './TestWebView';

function TestDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export const testComponents = {
  ...keyboardComponents,
  CachedImage: Image,
  DateTimePicker: TestDateTimePicker,
  PdfView: TestPdfView,
  WebView: TestWebView,
};
