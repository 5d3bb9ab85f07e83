const NATIVE_MODULES = {
  group: [
    '@d11/react-native-fast-image',
    '@dr.pogodin/react-native-fs',
    '@mhpdev/react-native-speech',
    '@notifee/react-native',
    '@op-engineering/op-sqlite',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-calendar-events',
    'react-native-config',
    'react-native-device-info',
    'react-native-keyboard-controller',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-quick-base64',
    'react-native-quick-crypto',
    'react-native-webview',
  ],
  message: 'Only src/services imports a native module; call useServices().',
};

const UI_PACKAGES = {
  group: [
    '@gorhom/bottom-sheet',
    '@react-navigation/*',
    'react-native-paper',
    'react-native-toast-message',
  ],
  message: 'This layer never navigates or shows UI.',
};

function restrictImports(files, directories, packagePatterns = []) {
  const directoryPattern = {
    regex: `^(\\.{1,2}/)+(src/)?(${directories.join('|')})(/|$)`,
    caseSensitive: true,
    message: `${files} must not import from: ${directories.join(', ')}.`,
  };
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [directoryPattern, ...packagePatterns] },
      ],
    },
  };
}

function restrictAppLayer(files, directories, packagePatterns = []) {
  return restrictImports(
    files,
    ['dev', 'test', 'webview', 'services', ...directories],
    [NATIVE_MODULES, ...packagePatterns],
  );
}

// A later entry replaces an earlier one for the files that both match.
export const importDirectionConfigs = [
  restrictAppLayer('src/**', []),
  restrictAppLayer('src/containers/**', ['api']),
  restrictAppLayer('src/components/**', ['api', 'containers', 'store']),
  restrictAppLayer('src/store/**', ['components', 'containers'], [UI_PACKAGES]),
  restrictAppLayer(
    'src/api/**',
    ['components', 'containers', 'store'],
    [UI_PACKAGES],
  ),
  restrictAppLayer('src/{utils/**,ServicesContext.js,constants.js,theme.js}', [
    'api',
    'components',
    'containers',
    'store',
  ]),
  restrictImports('src/services/**', [
    'components',
    'containers',
    'dev',
    'store',
    'test',
  ]),
  restrictImports('index.js', ['dev', 'test']),
  restrictImports('webview/**', ['dev', 'src', 'test']),
  restrictImports('dev/**', ['services', 'test'], [NATIVE_MODULES]),
];
