import { Platform } from 'react-native';
import FastImage from '@d11/react-native-fast-image';
import DateTimePicker from '@react-native-community/datetimepicker';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';

import { accessibility } from './accessibility';
import { appState } from './appState';
import { backgroundFetch } from './backgroundFetch';
import { calendar } from './calendar';
import { cipher } from './cipher';
import { readConfig } from './config';
import { createConnectivity } from './connectivity';
import { device } from './device';
import { createDocumentPicker } from './documentPicker';
import { encoding } from './encoding';
import { files } from './files';
import { imageCache } from './imageCache';
import { keychain } from './keychain';
import { links } from './links';
import { createNotifications } from './notifications';
import { share } from './share';
import { createSpeech } from './speech';
import { splash } from './splash';
import { sql } from './sql';
import { uploadFile } from './upload';

export function createNativeServices() {
  const platform = Platform.OS;

  return {
    platform,
    config: readConfig(),
    clock: { getNow: () => Date.now() },
    httpAdapter: 'xhr',
    accessibility,
    appState,
    backgroundFetch,
    calendar,
    cipher,
    connectivity: createConnectivity(),
    device,
    documents: { ...createDocumentPicker(platform), uploadFile },
    encoding,
    files,
    imageCache,
    keychain,
    links,
    notifications: createNotifications(platform),
    share,
    speech: createSpeech(platform),
    splash,
    sql,
    CachedImage: FastImage,
    DateTimePicker,
    KeyboardAwareScrollView,
    KeyboardProvider,
    KeyboardStickyView,
    PdfView: Pdf,
    WebView,
  };
}
