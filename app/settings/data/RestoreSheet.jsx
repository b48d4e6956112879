import { AppText } from '../../../components/AppText';
import { useServices } from '../../../context/services';
import { PreviewSheet } from './PreviewSheet';
import { Totals } from './Totals';

/** What restoring the chosen backup `file` would add. */
export function RestoreSheet({ file, ...sheet }) {
  const { backup } = useServices();
  const count = file.sessions.length;
  const store = (onProgress) => backup.restore(file, onProgress);
  const settingsOffer = file.hasNewSettings ? { count, store, label: 'Restore settings' } : null;
  return (
    <PreviewSheet
      title="Restore preview"
      testID="restore-preview"
      fileName={file.name}
      fileKind="Deskreel backup"
      offer={count > 0 ? { count, store } : settingsOffer}
      {...sheet}
    >
      <Totals
        count={count}
        studiedMs={file.studiedMs}
        duplicates={file.duplicates}
        remarks={[
          {
            label: 'Overlapping',
            detail: 'Left out, since History has other sessions at those times',
            count: file.overlapping,
          },
          { label: 'Damaged', detail: 'Could not be read, so left out', count: file.skipped },
        ]}
        whyNothing={count === 0 && 'This backup adds no session to your history.'}
      />
      <AppText variant="detail" color="quiet" centered>
        Nothing on this phone is replaced or deleted.
        {file.hasNewSettings && ' Settings that you have not changed here come from the backup.'}
        {' Videos are not in a backup.'}
      </AppText>
    </PreviewSheet>
  );
}
