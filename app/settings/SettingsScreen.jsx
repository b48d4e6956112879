import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { formatBytes } from '../../utils/format';
import { DataGroup } from './data/DataGroup';
import { FilmingGroups } from './FilmingGroups';
import { GoalGroup } from './GoalGroup';
import { StorageGroup, useUsage } from './StorageGroup';

export function SettingsScreen() {
  const [usage, measureAgain] = useUsage();
  return (
    <Screen
      fact={usage ? `${formatBytes(usage.videoBytes)} of videos` : 'Deskreel'}
      title="Settings"
    >
      <FilmingGroups />
      <GoalGroup />
      <StorageGroup usage={usage} onChange={measureAgain} />
      <DataGroup />
      <Group title="Privacy">
        <Row
          label="Everything stays on this phone"
          detail="Nothing leaves it unless you share it. Deskreel has no account, ads, analytics or tracking, and never uses the network or the microphone. Your videos and history are kept out of iCloud and Google backups, so make your own backup before you change phones."
        />
      </Group>
    </Screen>
  );
}
