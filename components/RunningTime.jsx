import { useStudiedTime } from '../context/recording';
import { formatElapsed } from '../utils/format';
import { AppText } from './AppText';

/** The running session's studied time. A leaf, so that a tick renders nothing else. */
export function RunningTime({ format = formatElapsed, ...props }) {
  return (
    <AppText tabular numberOfLines={1} {...props}>
      {format(useStudiedTime())}
    </AppText>
  );
}
