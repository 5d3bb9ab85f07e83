import { Platform, View } from 'react-native';

// iOS maps no trait to 'tablist' or 'tab'. VoiceOver says "tab, 1 of 5" only
// inside a view with the 'tabbar' role, which Android rejects.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

function TabList(viewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}

export default TabList;
