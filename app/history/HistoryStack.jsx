import { HistoryFilterProvider } from '../../context/historyFilter';
import { Stack, useStackOptions } from '../stack';
import { DetailScreen } from './DetailScreen';
import { HistoryScreen } from './HistoryScreen';
import { ProgressScreen } from './progress/ProgressScreen';
import { SubjectsScreen } from './SubjectsScreen';

export function HistoryStack() {
  return (
    <HistoryFilterProvider>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Subjects" component={SubjectsScreen} />
      </Stack.Navigator>
    </HistoryFilterProvider>
  );
}
