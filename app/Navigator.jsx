import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { enableScreens } from 'react-native-screens';
import { CrashGuard } from '../components/CrashGuard';
import { FloatingTabs } from './FloatingTabs';
import { HistoryStack } from './history/HistoryStack';
import { SessionStack } from './session/SessionStack';
import { SettingsStack } from './settings/SettingsStack';

// The Session tab is see-through, so the other tabs must be detached, not just left behind it.
enableScreens();

// Each screen paints its own canvas. The navigators paint none, since the camera is behind them.
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };

const Tabs = createBottomTabNavigator();

export function Navigator() {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        tabBar={(props) => <FloatingTabs {...props} />}
        screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="SessionTab" component={SessionStack} />
        <Tabs.Screen name="HistoryTab" component={HistoryStack} />
        <Tabs.Screen name="SettingsTab" component={SettingsStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
