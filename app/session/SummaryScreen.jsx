import { SessionReview } from '../../components/review/SessionReview';
import { TodayTotal } from '../../components/TodayTotal';
import { useRouteSession } from '../../context/routeSession';

export function SummaryScreen({ navigation }) {
  const session = useRouteSession();
  if (!session) return null;

  function goToHistory() {
    navigation.popToTop();
    navigation.navigate('HistoryTab', { screen: 'History', pop: true });
  }

  return (
    <SessionReview
      session={session}
      title="Session summary"
      figures={<TodayTotal />}
      onDone={goToHistory}
    />
  );
}
