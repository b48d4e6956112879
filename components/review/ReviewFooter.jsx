import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { clipFileName } from '../../utils/sessionWords';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

/** Share, and with `onDone` a Done button that takes its place as the main one. */
export function ReviewFooter({ session, shareable, onDone }) {
  const { sharing } = useServices();
  const { attempt, error } = useAttempt(
    'The video could not be shared. Check that the phone has free storage, then try again.',
  );
  const share = () =>
    sharing.shareFile(session.videoPath, { name: clipFileName(session), mimeType: 'video/mp4' });
  return (
    <>
      <ErrorText message={error} />
      <View style={styles.buttons}>
        {shareable && (
          <Button
            label="Share"
            icon="share-outline"
            kind={onDone ? 'tinted' : 'main'}
            onPress={() => attempt(share)}
            style={styles.button}
          />
        )}
        {onDone && <Button label="Done" onPress={onDone} style={styles.button} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
