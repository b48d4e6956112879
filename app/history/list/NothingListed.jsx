import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SPACE } from '../../../constants/theme';
import { useSessions } from '../../../context/history';
import { useRecorder } from '../../../context/recording';
import { useViewport } from '../../../context/viewport';

const NO_MATCH = {
  icon: 'search',
  title: 'Nothing found',
  message: 'Try fewer words, or another subject or day.',
};

const EMPTY_DAY = {
  icon: 'calendar-clear-outline',
  title: 'No sessions on this day',
  message: 'If you studied without the timer, add a session with the + button.',
};

export function NothingListed({ searched }) {
  const navigation = useNavigation();
  const { height, landscape, cramped } = useViewport();
  const running = useRecorder((s) => s.session !== null);

  if (useSessions().length > 0) {
    return (
      <View style={{ paddingTop: SPACE.lg }}>
        <EmptyState {...(searched ? NO_MATCH : EMPTY_DAY)} />
      </View>
    );
  }
  return (
    <View style={{ paddingTop: landscape || cramped ? 0 : height / 6 }}>
      <EmptyState
        icon="film-outline"
        title="No sessions yet"
        message="Each session you finish lands here, with its time and its time-lapse."
      >
        <Button
          label={running ? 'Back to your session' : 'Start'}
          icon={running ? undefined : 'play'}
          onPress={() => navigation.navigate('SessionTab', { screen: 'Session', pop: true })}
        />
      </EmptyState>
    </View>
  );
}
