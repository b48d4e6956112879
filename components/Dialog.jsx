import { ScrollView, StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

/**
 * A question, open for as long as it is rendered. `actions` are the props of its buttons. A last
 * button, `closeLabel`, calls `onClose`.
 */
export function Dialog({ title, message, actions = [], closeLabel = 'Cancel', onClose, children }) {
  const { insets } = useViewport();
  const margins = { paddingTop: insets.top + SPACE.lg, paddingBottom: insets.bottom + SPACE.lg };
  return (
    <Overlay label={title} onClose={onClose} style={[styles.centre, margins]}>
      <Card style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText variant="figure" role="heading" aria-level={2} centered>
            {title}
          </AppText>
          {message && (
            <AppText color="quiet" centered>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button kind="plain" label={closeLabel} onPress={() => onClose()} />
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.lg },
  dialog: { width: '100%', maxWidth: 340, flexShrink: 1, padding: 0, borderRadius: CORNER.sheet },
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.md },
  actions: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
