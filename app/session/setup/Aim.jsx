import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { TodayTotal } from '../../../components/TodayTotal';
import { SPACE } from '../../../constants/theme';
import { useCameraPermission, useCameraStage } from '../../../context/cameraStage';
import { useServices } from '../../../context/services';
import { useSettings } from '../../../context/settings';
import { useViewport } from '../../../context/viewport';
import { captionAt } from '../../../services/recording/caption';
import { newSession } from '../../../utils/session';
import { cleanSubject } from '../../../utils/text';
import { CameraWindow } from '../CameraWindow';
import { Plan } from './Plan';

/** The preview by which the student aims the phone, beside today's total and the clip to expect. */
export function Aim({ camera, subject, onFlip }) {
  const { clock, cameraPermission } = useServices();
  const { state } = useCameraStage();
  const { width, height, fontScale, landscape } = useViewport();
  const [{ timerOnly, clockInClip }] = useSettings();
  const permission = useCameraPermission();
  const granted = permission === 'granted';
  const previewed = !timerOnly && permission !== 'denied';
  const leastWidth = { flexBasis: 136 * fontScale };
  const fact = [styles.fact, !previewed && leastWidth];
  const aiming = useIsFocused() && !timerOnly ? camera : null;
  const imagined = newSession({
    startedAt: clock.now(),
    subject: cleanSubject(subject),
    clockInClip,
  });

  useEffect(() => {
    state.setState({ aiming });
  }, [state, aiming]);
  useEffect(() => () => state.setState({ aiming: null }), [state]);

  return (
    <View style={styles.row}>
      {previewed && (
        <View style={styles.preview}>
          <CameraWindow
            shortSide={landscape ? width * 0.17 : height * 0.185}
            cover={!granted && 'camera-outline'}
            caption={captionAt(imagined, imagined.startedAt)}
          />
          {granted && (
            <IconButton
              icon="camera-reverse-outline"
              label="Flip camera"
              color="text"
              onPress={onFlip}
              style={styles.flip}
            />
          )}
        </View>
      )}
      <View style={[styles.facts, leastWidth, !previewed && styles.row]}>
        <TodayTotal style={fact} />
        <Plan style={fact} />
        {!timerOnly && permission === 'undetermined' && (
          <Button small kind="tinted" label="Allow camera" onPress={cameraPermission.request} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md },
  preview: { alignSelf: 'flex-start' },
  flip: { position: 'absolute', bottom: SPACE.sm, right: SPACE.sm },
  facts: { flexGrow: 1, flexShrink: 1, gap: SPACE.md },
  fact: { flexGrow: 1, justifyContent: 'center' },
});
