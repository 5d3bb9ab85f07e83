// Jest runs no layout engine, but Paper, LegendList and bottom sheets wait for a measured size.
jest.mock('react-native/Libraries/Components/View/View', () => {
  const { default: View } = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/View',
  );
  const { addLayout } = jest.requireActual('./addLayout');
  return { __esModule: true, default: addLayout(View) };
});

jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const { default: ScrollView } = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ScrollView',
  );
  const { addLayout } = jest.requireActual('./addLayout');
  return { __esModule: true, default: addLayout(ScrollView, { flex: 1 }) };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
