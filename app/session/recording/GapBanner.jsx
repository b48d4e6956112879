import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useCameraPermission } from '../../../context/cameraStage';
import { useServices } from '../../../context/services';
import { gapSentence, latestBreak } from '../../../utils/gapWords';

/** What the student can do about a gap that is still open. */
const ADVICE = {
  low_storage: 'Free some space and filming resumes.',
  low_battery: 'Plug the phone in and filming resumes.',
  overheated: 'Filming resumes once the phone has cooled.',
  camera_in_use: 'Filming resumes when the camera is free.',
  camera_error: 'Deskreel keeps trying the camera.',
};

/** Says when and why the video last paused, unless the student paused it. */
export function GapBanner({ session, gaps }) {
  const { links, locale } = useServices();
  const permission = useCameraPermission();
  const [dismissed, setDismissed] = useState(null);

  const [latest, ...before] = latestBreak(gaps);
  if (!latest || latest.id === dismissed) return null;
  const sentence = (gap) => gapSentence(session, gap, locale.uses24HourClock());

  if (latest.endedAt !== null) {
    return (
      <Banner
        testID="gap-banner"
        title={sentence(latest)}
        message={before.length > 0 ? before.map(sentence).join('\n') : undefined}
        onDismiss={() => setDismissed(latest.id)}
      />
    );
  }

  const withdrawn = permission !== 'granted';
  const advice = withdrawn ? 'Camera access is off.' : (ADVICE[latest.reason] ?? '');
  return (
    <Banner
      testID="gap-banner"
      title={sentence(latest)}
      message={`Your time still counts. ${advice}`}
    >
      {withdrawn && <Button small label="Open Settings" onPress={() => links.openSettings()} />}
    </Banner>
  );
}
