import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { GapList } from '../../../components/GapList';
import { useGutters } from '../../../components/ScreenFrame';
import { Sheet } from '../../../components/Sheet';
import { SPACE } from '../../../constants/theme';
import { useCameraPermission } from '../../../context/cameraStage';
import { useRecorder } from '../../../context/recording';
import { useServices } from '../../../context/services';
import { useViewport } from '../../../context/viewport';
import { formatTimeOfDay } from '../../../utils/format';
import { wallStart } from '../../../utils/session';
import { CameraScreen } from '../CameraScreen';
import { CameraWindow } from '../CameraWindow';
import { ClockFace } from './ClockFace';
import { Controls } from './Controls';
import { Figures } from './Figures';
import { GapBanner } from './GapBanner';
import { useDim } from './useDim';

const SIDEWAYS_PREVIEW = { width: 144, height: 81 };

export function Recording({ session }) {
  const { recorder, haptics, locale } = useServices();
  const { width, height, landscape } = useViewport();
  const gaps = useRecorder((s) => s.gaps);
  const granted = useCameraPermission() === 'granted';
  const cameraOn = useRecorder((s) => s.wantsCamera) && granted;
  const [open, setOpen] = useState(null);
  const dim = useDim(open !== null);
  const close = () => setOpen(null);

  function end() {
    close();
    haptics.success();
    recorder.end();
  }

  const since = `Since ${formatTimeOfDay(wallStart(session), locale.uses24HourClock())}`;
  const title = session.subject || 'Studying';
  const figures = session.videoEnabled && (
    <Figures>
      <CameraWindow
        shortSide={landscape ? SIDEWAYS_PREVIEW.height : height * 0.16}
        cover={(dim.dimmed && 'moon-outline') || (!cameraOn && 'videocam-off-outline')}
      />
    </Figures>
  );
  const beside = landscape && figures ? SIDEWAYS_PREVIEW.width + SPACE.lg : 0;
  const clockWidth = width - 2 * useGutters(true).paddingHorizontal - beside;

  return (
    <CameraScreen
      fact={`${since} · ${session.videoEnabled ? `every ${session.intervalSec} s` : 'timer only'}`}
      title={landscape ? undefined : title}
      footer={<Controls status={session.status} dim={dim} onEnd={() => setOpen('end')} />}
    >
      <View style={[styles.clockRow, landscape && styles.untitled]}>
        <ClockFace
          session={session}
          width={clockWidth}
          caption={landscape ? title : undefined}
          gapCount={gaps.length}
          onPressGaps={() => setOpen('gaps')}
        />
        {landscape && figures}
      </View>
      {session.videoEnabled && <GapBanner session={session} gaps={gaps} />}
      {!landscape && figures}

      {open === 'gaps' && (
        <Sheet title={session.videoEnabled ? 'Gaps in the video' : 'Pauses'} onClose={close}>
          <GapList session={session} gaps={gaps} />
        </Sheet>
      )}
      {open === 'end' && (
        <Dialog
          title="End this session?"
          message={`Your time ${session.videoEnabled ? 'and time-lapse are' : 'is'} saved to History.`}
          actions={[{ label: 'End session', onPress: end }]}
          onClose={close}
        />
      )}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  clockRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  untitled: { paddingTop: SPACE.md, marginBottom: -SPACE.sm },
});
