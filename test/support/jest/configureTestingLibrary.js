import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // A real server answers at any time, so updates cannot all happen inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
