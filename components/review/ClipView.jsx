import { VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLIP_LONG_SIDE, CLIP_SHORT_SIDE } from '../../constants/limits';
import { CORNER, PALETTES, SPACE } from '../../constants/theme';
import { useAttempt } from '../../context/attempt';
import { useViewport } from '../../context/viewport';
import { IconButton } from '../IconButton';

const WIDE = CLIP_LONG_SIDE / CLIP_SHORT_SIDE;

/** Sized so that the timeline is on screen together with the picture that it scrubs. */
function useClipSize(wideClip) {
  const { height, landscape } = useViewport();
  const aspectRatio = wideClip ? WIDE : 1 / WIDE;
  if (wideClip && !landscape) return { aspectRatio, width: '100%' };
  const minHeight = height * (landscape ? 0.44 : 0.35);
  return { minHeight, width: Math.round(minHeight * aspectRatio) };
}

export function ClipView({ session, clip }) {
  const view = useRef(null);
  const { attempt } = useAttempt();
  const [fullScreen, setFullScreen] = useState(false);

  function leaveFullScreen() {
    setFullScreen(false);
    clip.playback.catchUp();
  }

  return (
    <View style={[styles.frame, useClipSize(session.landscape)]}>
      {clip.status === 'ready' && (
        <>
          <VideoView
            ref={view}
            player={clip.player}
            contentFit="contain"
            playsInline
            // On iOS these hold the button that leaves full screen.
            nativeControls={fullScreen}
            allowsVideoFrameAnalysis={false}
            // Android's default surface ignores rounded corners.
            surfaceType="textureView"
            fullscreenOptions={{ enable: true }}
            onFullscreenEnter={() => setFullScreen(true)}
            onFullscreenExit={leaveFullScreen}
            style={styles.video}
          />
          <IconButton
            icon="expand"
            label="Full screen"
            color="onFill"
            onPress={() => attempt(() => view.current.enterFullscreen())}
            style={styles.expand}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: CORNER.card,
    backgroundColor: PALETTES.dim.canvas,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  expand: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    backgroundColor: PALETTES.light.scrim,
  },
});
