import { ErrorText } from '../../../components/ErrorText';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { useAttempt } from '../../../context/attempt';
import { useServices } from '../../../context/services';

export function DataGroup() {
  const { transfer } = useServices();
  const { attempt, error } = useAttempt();
  return (
    <>
      <Group title="Your data">
        <Row icon="archive-outline" label="Back up" onPress={() => attempt(transfer.backUp)} />
        <Row icon="share-outline" label="Export CSV" onPress={() => attempt(transfer.exportCsv)} />
      </Group>
      <ErrorText message={error} />
    </>
  );
}
