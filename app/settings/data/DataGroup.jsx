import { useRef, useState } from 'react';
import { Group } from '../../../components/Group';
import { useServices } from '../../../context/services';
import { formatCount } from '../../../utils/format';
import { ImportSheet } from './ImportSheet';
import { JobRow } from './JobRow';
import { RestoreSheet } from './RestoreSheet';

const added = (count) =>
  count > 0 ? `${formatCount(count, 'session')} added to History` : 'Settings restored';

export function DataGroup() {
  const { transfer } = useServices();
  const [{ backupFile, csvFile, restored, imported }, show] = useState({});
  const working = useRef(false);
  const close = () => show({});

  // Each job ends by opening a sheet, and a phone shows only one.
  const alone = (work) => async (onProgress) => {
    if (working.current) return;
    working.current = true;
    close();
    await work(onProgress).finally(() => (working.current = false));
  };
  const chooseBackup = async (onProgress) =>
    show({ backupFile: await transfer.chooseBackup(onProgress) });
  const chooseCsv = async (onProgress) => show({ csvFile: await transfer.chooseCsv(onProgress) });

  return (
    <>
      <Group title="Your data">
        <JobRow
          icon="archive-outline"
          label="Back up"
          detail="Your history and settings in one file. Videos are not in it."
          failure="Could not back up"
          work={alone(transfer.backUp)}
        />
        <JobRow
          icon="refresh-outline"
          label="Restore"
          detail="Adds a backup to what is here"
          outcome={restored}
          failure="Could not restore"
          work={alone(chooseBackup)}
        />
        <JobRow
          icon="share-outline"
          label="Export CSV"
          detail="Your sessions, for a spreadsheet"
          failure="Could not export"
          work={alone(transfer.exportCsv)}
        />
        <JobRow
          icon="download-outline"
          label="Import CSV"
          detail="From Goodtime, Simple Time Tracker, Deskreel or a spreadsheet"
          outcome={imported}
          failure="Could not import"
          work={alone(chooseCsv)}
        />
      </Group>
      {backupFile && (
        <RestoreSheet
          file={backupFile}
          onAdded={(count) => show({ restored: added(count) })}
          onClose={close}
        />
      )}
      {csvFile && (
        <ImportSheet
          file={csvFile}
          onAdded={(count) => show({ imported: added(count) })}
          onClose={close}
        />
      )}
    </>
  );
}
