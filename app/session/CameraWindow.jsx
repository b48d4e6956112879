import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CLIP_LONG_SIDE, CLIP_SHORT_SIDE } from '../../constants/limits';
import { CORNER, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/palette';
import { useViewport } from '../../context/viewport';
import { useWindowProps } from './CameraScreen';
import { ClockPreview } from './ClockPreview';

/**
 * The place where the camera shows through, always in the clip's shape, since iOS crops each still
 * to it. `caption` previews the clock in the clip, and the `cover` icon hides the picture.
 */
export function CameraWindow({ shortSide, caption, cover }) {
  const styles = useStyles();
  const [width, height] = useViewport().landscape
    ? [CLIP_LONG_SIDE, CLIP_SHORT_SIDE]
    : [CLIP_SHORT_SIDE, CLIP_LONG_SIDE];
  // A multiple of 9 keeps both sides whole.
  const scale = (Math.round(shortSide / 9) * 9) / CLIP_SHORT_SIDE;

  return (
    <View
      {...useWindowProps()}
      accessible
      role="img"
      aria-label={cover ? 'Camera preview, hidden' : 'Camera preview'}
      style={{ width: width * scale, height: height * scale }}
    >
      <View style={styles.corners} />
      {cover ? (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Icon name={cover} size={28} color="quiet" />
        </View>
      ) : (
        caption && <ClockPreview caption={caption} width={width} height={height} scale={scale} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Android's camera surface ignores rounded clipping, so the corners are painted over it.
  corners: {
    position: 'absolute',
    inset: -SPACE.sm,
    borderWidth: SPACE.sm,
    borderRadius: CORNER.card + SPACE.sm,
    borderColor: palette.canvas,
  },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
}));
