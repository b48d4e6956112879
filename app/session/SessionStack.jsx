import { Stack, useStackOptions } from '../stack';
import { SessionScreen } from './SessionScreen';
import { SummaryScreen } from './SummaryScreen';

export function SessionStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
    </Stack.Navigator>
  );
}
