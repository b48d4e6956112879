import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { useAnnouncement } from '../../../context/announcement';
import { useJob } from './job';

/** A row that runs `work(onProgress)`, and shows its progress and then its `outcome` or `failure`. */
export function JobRow({ icon, label, detail, outcome, failure, work }) {
  const { run, share, error, clearError } = useJob();
  useAnnouncement(outcome);
  const look = outcome
    ? { icon: 'checkmark-circle', iconColor: 'goal', detail: outcome }
    : { icon, detail };
  return (
    <>
      <Row {...look} label={label} aria-busy={share !== null} onPress={() => run(work)}>
        {share !== null && (
          <View style={styles.progress}>
            <ProgressBar share={share} label={`${label} progress`} />
          </View>
        )}
      </Row>
      {error && <Dialog title={failure} message={error} closeLabel="OK" onClose={clearError} />}
    </>
  );
}

const styles = StyleSheet.create({ progress: { width: 56 } });
