import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { HOUR, MAX_INTERVAL_SEC, MIN_INTERVAL_SEC } from '../../constants/limits';
import { useSettings } from '../../context/settings';
import { estimateClip } from '../../utils/estimate';
import { formatClipLength, formatSpan, formatEstimate } from '../../utils/format';

const ESTIMATES = { 'estimate-30min': HOUR / 2, 'estimate-1h': HOUR, 'estimate-2h': 2 * HOUR };

const CAMERAS = [
  { value: 'back', label: 'Rear' },
  { value: 'front', label: 'Front' },
];

export function FilmingGroups() {
  const [settings, save] = useSettings();
  return (
    <>
      <Group
        title="Time-lapse"
        note="A new interval applies from your next session. Sizes are learned from your own videos."
      >
        <Row icon="aperture-outline" label="Interval">
          <Stepper
            name="interval"
            text={`${settings.intervalSec} s`}
            value={settings.intervalSec}
            least={MIN_INTERVAL_SEC}
            most={MAX_INTERVAL_SEC}
            onChange={(intervalSec) => save({ intervalSec })}
          />
        </Row>
        {Object.entries(ESTIMATES).map(([testID, duration]) => {
          const { bytes, seconds } = estimateClip(duration, settings);
          return (
            <Row
              key={testID}
              accessible
              testID={testID}
              label={`${formatSpan(duration)} session`}
              value={`${formatEstimate(bytes)} · ${formatClipLength(seconds)} clip`}
            />
          );
        })}
      </Group>
      <Group title="While recording">
        <Row icon="camera-outline" label="Default camera">
          <Segmented
            label="Default camera"
            options={CAMERAS}
            value={settings.defaultCamera}
            onChange={(defaultCamera) => save({ defaultCamera })}
          />
        </Row>
        <SwitchRow
          icon="moon-outline"
          label="Dim automatically"
          detail="After a minute without a touch"
          value={settings.autoDim}
          onChange={(autoDim) => save({ autoDim })}
        />
      </Group>
    </>
  );
}
