import { Platform, View, type ViewProps } from 'react-native';

/** iOS ignores the `tab` and `tablist` roles; VoiceOver takes tabs from a parent with the tab bar trait. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The parent of controls with the `tab` role. Not collapsable, since a flattened view is no parent on the phone. */
export function TabList(props: ViewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
