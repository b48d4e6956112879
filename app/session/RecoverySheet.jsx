import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { EndForm } from '../../components/review/EndForm';
import { Sheet } from '../../components/Sheet';
import { StatTile, StatTiles } from '../../components/StatTile';
import { SPACE } from '../../constants/theme';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { formatDay, formatElapsed, formatTimeOfDay } from '../../utils/format';
import { toWallTime, wallStart } from '../../utils/session';

/** Says what became of a session that the phone cut short, and asks what to do with it. */
export function RecoverySheet({ session, canContinue }) {
  const { recorder, clock, locale } = useServices();
  const navigation = useNavigation();
  const { attempt, busy, error } = useAttempt();
  const stoppedAt = toWallTime(session, session.endedAt);
  const [correcting, setCorrecting] = useState(false);
  const time = (at) => formatTimeOfDay(at, locale.uses24HourClock());

  function keep() {
    setCorrecting(false);
    recorder.keepInterrupted();
    navigation.navigate('HistoryTab');
  }

  if (correcting) {
    return (
      <Sheet title="I studied until…" onClose={() => setCorrecting(false)}>
        <EndForm session={session} onSaved={keep} />
      </Sheet>
    );
  }

  const away = session.recovery?.wasPaused
    ? 'It was paused, so the time away will not count.'
    : 'Continuing counts the time away as studied.';
  return (
    <Sheet title="Your session was interrupted" onClose={recorder.keepInterrupted}>
      <AppText color="quiet" style={styles.words}>
        Deskreel was closed during {session.subject || 'your session'}. Your time is kept up to{' '}
        {time(stoppedAt)} on {formatDay(stoppedAt, clock.now())}. {canContinue && away}
      </AppText>
      <StatTiles>
        <StatTile value={formatElapsed(session.studiedMs)} label="Kept" />
        <StatTile value={time(wallStart(session))} label="Started" />
      </StatTiles>
      <ErrorText message={error} />
      <View style={styles.choices}>
        <Button
          kind={canContinue ? 'tinted' : 'main'}
          label="Keep as it is"
          disabled={busy}
          onPress={keep}
        />
        <Button
          kind="tinted"
          label="I studied until…"
          disabled={busy}
          onPress={() => setCorrecting(true)}
        />
        {/* Last, so that a double tap does not land on Pause. */}
        {canContinue && (
          <Button
            label="Continue session"
            disabled={busy}
            onPress={() => attempt(recorder.continueInterrupted)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: SPACE.xs },
  choices: { gap: SPACE.sm },
});
