import { useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '../../context/palette';

export const STRETCH_LABELS = {
  filmed: 'Filmed',
  timed: 'Studied',
  unfilmed: 'Not filmed',
  paused: 'Paused',
};

const percent = (share) => `${share * 100}%`;

/**
 * Draws `parts`, each `{ kind, start, length }` in shares of the width, later ones on top. Shape
 * tells them apart as well as colour: solid while running, hatched unfilmed, a thin line paused.
 */
export function Stretches({ parts, height }) {
  const palette = usePalette();
  const id = useId().replace(/\W/g, '');
  const fills = { unfilmed: `url(#${id}hatch)`, paused: `url(#${id}line)` };
  return (
    <Svg width="100%" height={height} aria-hidden>
      <Defs>
        <Pattern id={`${id}hatch`} patternUnits="userSpaceOnUse" width={6} height={6}>
          <Rect width={6} height={6} fill={palette.gapTint} />
          <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={palette.gap} strokeWidth={2} />
        </Pattern>
        <Pattern id={`${id}line`} patternUnits="userSpaceOnUse" width={6} height={height}>
          <Rect width={6} height={height} fill={palette.card} />
          <Rect y={height / 2 - 1} width={6} height={2} fill={palette.quiet} />
        </Pattern>
      </Defs>
      {parts.map(({ kind, start, length }, index) => (
        <Rect
          key={index}
          x={percent(start)}
          width={percent(length)}
          height={height}
          fill={fills[kind] ?? palette.accent}
        />
      ))}
    </Svg>
  );
}
