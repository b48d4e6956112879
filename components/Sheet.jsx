import { ScrollView, View } from 'react-native';
import { CORNER, READING_WIDTH, SPACE } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/** A short task or list at the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, footer, testID, onClose, children }) {
  const styles = useStyles();
  const { insets } = useViewport();
  const clearance = { paddingBottom: insets.bottom + SPACE.lg };
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.foot, { paddingTop: insets.top + SPACE.md }]}
    >
      <View testID={testID} style={styles.sheet}>
        <View style={styles.header}>
          <AppText variant="figure" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="quiet" onPress={() => onClose()} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && clearance]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, clearance]}>{footer}</View>}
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
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
}));
