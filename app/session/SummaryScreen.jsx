import { SessionReview } from '../../components/review/SessionReview';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TodayTotal } from '../../components/TodayTotal';
import { useRouteSession } from '../../context/routeSession';

export function SummaryScreen({ navigation }) {
  const session = useRouteSession();
  if (!session) return <ScreenFrame />;

  function goToHistory() {
    navigation.popToTop();
    navigation.navigate('HistoryTab', { screen: 'History', pop: true });
  }

  return (
    <SessionReview
      key={session.id}
      session={session}
      title="Session summary"
      figures={<TodayTotal />}
      onDone={goToHistory}
    />
  );
}
