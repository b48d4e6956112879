import { Stack, useStackOptions } from '../stack';
import { SettingsScreen } from './SettingsScreen';

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
