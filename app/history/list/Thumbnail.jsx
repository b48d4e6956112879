import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { CORNER } from '../../../constants/theme';
import { useFileUri } from '../../../context/fileUri';
import { themedStyles } from '../../../context/palette';

const SIZE = 56;

const ICONS = { timed: 'timer-outline', manual: 'create-outline', imported: 'download-outline' };

/** The clip's first frame, over an icon that stands for it when there is none. */
export function Thumbnail({ session }) {
  const styles = useStyles();
  const uri = useFileUri(session.thumbnailPath);
  const clipIcon = session.videoPath ? 'film-outline' : 'videocam-off-outline';
  return (
    <View aria-hidden style={styles.frame}>
      <Icon
        name={session.frameCount > 0 ? clipIcon : ICONS[session.origin]}
        size={24}
        color="quiet"
      />
      {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.control,
    backgroundColor: palette.raised,
  },
}));
