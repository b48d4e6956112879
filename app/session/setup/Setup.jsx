import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Group } from '../../../components/Group';
import { SubjectField } from '../../../components/SubjectField';
import { SwitchRow } from '../../../components/SwitchRow';
import { SPACE } from '../../../constants/theme';
import { useCalendar } from '../../../context/calendar';
import { useCameraPermission } from '../../../context/cameraStage';
import { useSessions } from '../../../context/history';
import { useServices } from '../../../context/services';
import { useSettings } from '../../../context/settings';
import { useViewport } from '../../../context/viewport';
import { formatBytes, formatDay } from '../../../utils/format';
import { CameraScreen } from '../CameraScreen';
import { Aim } from './Aim';
import { CameraDenied } from './CameraDenied';
import { FirstUse } from './FirstUse';
import { useStart } from './useStart';

export function Setup() {
  const { clock } = useServices();
  const { landscape } = useViewport();
  const [{ defaultCamera, clockInClip, timerOnly }, saveSettings] = useSettings();
  const permission = useCameraPermission();
  const firstUse = useSessions().length === 0;
  const [subject, setSubject] = useState('');
  const [flipped, setFlipped] = useState(null);
  // Renders again when the day turns, for the date above the title.
  useCalendar();

  // A flip lasts until the default itself is changed.
  const camera = flipped?.from === defaultCamera ? flipped.to : defaultCamera;
  const flip = () => setFlipped({ from: defaultCamera, to: camera === 'back' ? 'front' : 'back' });
  const start = useStart({ subject, camera, clockInClip });
  const denied = !timerOnly && (permission === 'denied' || Boolean(start.obstacle?.denied));

  return (
    <CameraScreen
      fact={formatDay(clock.now(), clock.now())}
      title={landscape ? undefined : 'New session'}
      footer={
        <Button
          icon="play"
          label="Start"
          onPress={timerOnly ? start.timeOnly : start.film}
          style={landscape && styles.underThumb}
        />
      }
    >
      <View style={[styles.column, landscape && styles.columns]}>
        <View style={[styles.column, landscape && styles.wider]}>
          {denied && <CameraDenied start={start} />}
          <Aim camera={camera} subject={subject} onFlip={flip} />
        </View>
        <View style={[styles.column, landscape && styles.narrower]}>
          {firstUse && <FirstUse />}
          <SubjectField value={subject} onChangeText={setSubject} />
          <Group>
            <SwitchRow
              icon="videocam-off-outline"
              label="Timer only"
              value={timerOnly}
              onChange={(value) => saveSettings({ timerOnly: value })}
            />
            <SwitchRow
              icon="time-outline"
              label="Clock in the clip"
              value={clockInClip}
              disabled={timerOnly}
              onChange={(value) => saveSettings({ clockInClip: value })}
            />
          </Group>
        </View>
      </View>

      {start.obstacle?.neededBytes && (
        <Dialog
          title="Storage is running low"
          message={`${formatBytes(start.obstacle.freeBytes)} is free, and filming for 2 hours needs about ${formatBytes(start.obstacle.neededBytes)}. If it runs out, the video pauses and the clock keeps going.`}
          actions={[{ label: 'Continue anyway', onPress: start.filmAnyway }]}
          onClose={start.dismiss}
        />
      )}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg, paddingTop: SPACE.lg },
  underThumb: { alignSelf: 'flex-end', width: '39%' },
  wider: { flex: 3 },
  narrower: { flex: 2 },
});
