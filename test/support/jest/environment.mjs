import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

export default class Environment extends ReactNativeEnvironment {}
