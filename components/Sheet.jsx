import { ScrollView, View } from 'react-native';
import { CORNER, READING_WIDTH, SPACE } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/** A short task or list at the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { insets } = useViewport();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.foot, { paddingTop: insets.top + SPACE.md }]}
    >
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText variant="figure" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="quiet" onPress={() => onClose()} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: READING_WIDTH,
    flexShrink: 1,
    backgroundColor: palette.canvas,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1, paddingLeft: SPACE.xs },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
}));
