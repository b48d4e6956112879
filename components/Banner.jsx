import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { useAnnouncement } from '../context/announcement';
import { usePalette } from '../context/palette';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** News that does not block the screen. A screen reader says it once. Children are its buttons. */
export function Banner({
  tone = 'gap',
  icon = 'alert-circle',
  title,
  message,
  onDismiss,
  testID,
  children,
}) {
  const { cramped } = useViewport();
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View style={[styles.banner, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      {!cramped && <Icon name={icon} color={`${tone}Text`} />}
      <View style={styles.body}>
        <View role="alert" testID={testID}>
          <AppText weight="semibold" color={`${tone}Text`}>
            {title}
          </AppText>
          {message && <AppText variant="detail">{message}</AppText>}
        </View>
        {children}
      </View>
      {onDismiss && (
        <IconButton
          bare
          icon="close"
          label="Dismiss"
          color={`${tone}Text`}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.card },
  body: { flex: 1, gap: SPACE.sm },
  dismiss: { margin: -SPACE.md, marginLeft: -SPACE.sm },
});
