import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TYPICAL_SESSION_MS } from '../../../constants/limits';
import { SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { estimateClip } from '../../../utils/estimate';
import { formatClipLength, formatSpan, formatEstimate } from '../../../utils/format';

/** The interval, and the clip that it gives. */
export function Plan({ style }) {
  const [settings] = useSettings();
  const { bytes, seconds } = estimateClip(TYPICAL_SESSION_MS, settings);
  const estimate = `${formatEstimate(bytes)} / ${formatClipLength(seconds)} per ${formatSpan(TYPICAL_SESSION_MS)}`;
  return (
    <Card accessible style={[styles.card, style]}>
      <AppText variant="overline" color="quiet">
        Time-lapse
      </AppText>
      <AppText variant="figure">
        {settings.timerOnly ? 'Off' : `Every ${settings.intervalSec} s`}
      </AppText>
      <AppText variant="detail" color="quiet">
        {settings.timerOnly ? 'The camera stays off' : estimate}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
