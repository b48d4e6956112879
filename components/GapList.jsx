import { useState } from 'react';
import { GAP_LABELS } from '../constants/gaps';
import { useServices } from '../context/services';
import { formatSpan, formatNumber } from '../utils/format';
import { gapTimes } from '../utils/gapWords';
import { Group } from './Group';
import { Row } from './Row';

const PAGE = 30;

const ICONS = {
  user_pause: 'pause-circle-outline',
  low_storage: 'server-outline',
  low_battery: 'battery-dead-outline',
  overheated: 'thermometer-outline',
  call: 'call-outline',
  screen_locked: 'lock-closed-outline',
  background: 'apps-outline',
  camera_in_use: 'videocam-off-outline',
  camera_error: 'warning-outline',
};

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** When and why a session's video paused. With `onPressGap`, each gap is a button. */
export function GapList({ title, session, gaps, onPressGap }) {
  const uses24HourClock = useServices().locale.uses24HourClock();
  const [shown, setShown] = useState(PAGE);
  return (
    <Group title={title}>
      {gaps.length === 0 && (
        <Row
          icon="checkmark-circle-outline"
          iconColor="goal"
          label={session.videoEnabled ? 'No gaps' : 'No pauses'}
        />
      )}
      {gaps.slice(0, shown).map((gap) => {
        const label = capitalised(GAP_LABELS[gap.reason]);
        const times = gapTimes(session, gap, uses24HourClock);
        return (
          <Row
            key={gap.id}
            testID="gap-row"
            icon={ICONS[gap.reason]}
            iconColor={gap.reason === 'user_pause' ? 'quiet' : 'gap'}
            label={label}
            detail={times}
            value={gap.endedAt === null ? undefined : formatSpan(gap.endedAt - gap.startedAt)}
            {...(onPressGap && {
              onPress: () => onPressGap(gap),
              'aria-label': `${label}, ${times}`,
            })}
          />
        );
      })}
      {gaps.length > shown && (
        <Row
          label="Show more"
          value={formatNumber(gaps.length - shown)}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Group>
  );
}
