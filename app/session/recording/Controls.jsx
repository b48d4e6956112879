import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SPACE } from '../../../constants/theme';
import { useServices } from '../../../context/services';
import { useViewport } from '../../../context/viewport';

/** Pause keeps clear of where Start was, or a double tap on Start would stop the clock unnoticed. */
export function Controls({ status, dim, onEnd }) {
  const { recorder, haptics } = useServices();
  const { landscape } = useViewport();
  const paused = status === 'paused';
  const shared = { disabled: status === 'finalizing', style: styles.share };

  function pauseOrResume() {
    haptics.tap();
    if (paused) recorder.resume();
    else recorder.pause();
  }

  return (
    <View style={styles.controls}>
      <Button
        {...shared}
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={pauseOrResume}
        style={landscape ? styles.share : styles.whole}
      />
      <Button
        {...shared}
        small={!landscape}
        kind="tinted"
        icon={dim.held ? 'sunny' : 'moon'}
        label={dim.held ? 'Undim' : 'Dim'}
        onPress={dim.toggle}
      />
      <Button
        {...shared}
        small={!landscape}
        kind="dangerTinted"
        icon="stop"
        label="End"
        onPress={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  share: { flexGrow: 1, flexBasis: '30%' },
  whole: { width: '100%' },
});
