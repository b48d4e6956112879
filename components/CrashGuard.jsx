import { Component } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { useRecorder } from '../context/recording';
import { useServices } from '../context/services';
import { useViewport } from '../context/viewport';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { RunningTime } from './RunningTime';

/** Stands in for a screen that throws. The recorder and the camera are outside it and carry on. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Apology onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Apology({ onRetry }) {
  const styles = useStyles();
  const { recorder } = useServices();
  const { insets, tabBarClearance } = useViewport();
  const running = useRecorder((s) => s.session !== null);
  const margins = { paddingTop: insets.top, paddingBottom: tabBarClearance };
  return (
    <ScrollView style={styles.screen} contentContainerStyle={[styles.content, margins]}>
      <EmptyState
        icon="construct-outline"
        title="This screen could not be shown"
        message={
          running
            ? 'Your session is still running, and nothing is lost.'
            : 'Your sessions and videos are safe.'
        }
      >
        {running && <RunningTime variant="display" centered />}
        <Button label="Try again" onPress={onRetry} />
        {running && (
          <Button
            kind="dangerTinted"
            label="End session"
            onPress={() => recorder.end().then(onRetry)}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { backgroundColor: palette.canvas },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xl },
}));
