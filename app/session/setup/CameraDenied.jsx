import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../context/services';

const WORDS = {
  title: 'Camera access is off',
  message:
    'Deskreel needs the camera for the time-lapse. Allow it in your phone’s settings, or just time your session.',
};

/** Stands where the preview would. Start lifts its two ways out into a dialog. */
export function CameraDenied({ start }) {
  const { links } = useServices();
  const asking = start.obstacle?.denied;

  function openSettings() {
    start.dismiss();
    links.openSettings();
  }

  const actions = [
    { label: 'Open Settings', kind: 'tinted', onPress: openSettings },
    { label: 'Time without video', kind: 'tinted', onPress: start.timeOnly },
  ];
  return (
    <Card>
      <EmptyState icon="videocam-off-outline" {...WORDS}>
        {!asking && actions.map((action) => <Button small key={action.label} {...action} />)}
      </EmptyState>
      {asking && (
        <Dialog
          title="Deskreel cannot film"
          message="It has no permission to use the camera."
          actions={actions}
          onClose={start.dismiss}
        />
      )}
    </Card>
  );
}
