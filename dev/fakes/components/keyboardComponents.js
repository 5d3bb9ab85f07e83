import { ScrollView, View } from 'react-native';

// Neither Jest nor a desktop browser shows a keyboard, so there is nothing to avoid.
export const keyboardComponents = {
  KeyboardProvider: ({ children }) => children,
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView: View,
};
