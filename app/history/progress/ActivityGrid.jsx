import { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../../context/palette';
import { useGoal } from '../../../context/progress';
import { shadeScale } from '../../../utils/chartScales';
import { dayCount, daysIn, isWithin } from '../../../utils/days';
import { dayName, spellDay } from '../../../utils/dayWords';
import { formatCount, formatSpan } from '../../../utils/format';
import { monthOf, periodsIn, WEEK_DAYS } from '../../../utils/periods';
import { totalOf, totalsByDay } from '../../../utils/totals';
import { Chart, ChartLabel } from './Chart';

const LEAST_PITCH = 14.5;
const GAP = 3;
const CELL_CORNER = 3;
/** Room for the weekdays at the left and the months above. */
const MARGIN = 18;
const LABELLED_ROWS = [0, 2, 4, 6];
const OPACITY_OF_SHADE = [0.6, 0.3, 0.5, 0.75, 1];

export const weeksThatFit = (width) => Math.floor((width - MARGIN) / LEAST_PITCH);

function roundedSquare({ x, y }, size) {
  const side = size - 2 * CELL_CORNER;
  const turn = (dx, dy) =>
    `a${CELL_CORNER} ${CELL_CORNER} 0 0 1 ${dx * CELL_CORNER} ${dy * CELL_CORNER}`;
  return `M${x + CELL_CORNER} ${y}h${side}${turn(1, 1)}v${side}${turn(-1, 1)}h${-side}${turn(-1, -1)}v${-side}${turn(1, -1)}z`;
}

/** A square for each day and a column for each week of `page`. A ring marks the day in view. */
export function ActivityGrid({ width, page, parts, today, chosen, onChoose }) {
  const palette = usePalette();
  const byDay = totalsByDay(parts);
  const shadeOf = shadeScale(byDay, useGoal());
  const days = daysIn(page).filter((day) => day <= today || byDay.has(day));
  const ringed = chosen ?? today;

  const pitch = (width - MARGIN) / (dayCount(page) / WEEK_DAYS);
  const size = pitch - GAP;
  const cornerOf = (day) => ({
    x: MARGIN + Math.floor((day - page.first) / WEEK_DAYS) * pitch,
    y: MARGIN + ((day - page.first) % WEEK_DAYS) * pitch,
  });

  function tap(x, y) {
    const [column, row] = [x, y].map((at) => Math.floor((at - MARGIN + GAP / 2) / pitch));
    const day = page.first + column * WEEK_DAYS + row;
    if (row >= 0 && row < WEEK_DAYS && days.includes(day)) onChoose(day);
  }

  const dates = `${dayName(page.first, today)} to ${dayName(days.at(-1) ?? page.last, today)}`;
  const studied = `${formatSpan(totalOf(parts))} on ${formatCount(byDay.size, 'day')}`;

  return (
    <Chart
      width={width}
      height={MARGIN + WEEK_DAYS * pitch}
      words={`Activity from ${dates}: ${byDay.size > 0 ? studied : 'nothing studied'}.`}
      onTap={tap}
      testID="activity-grid"
    >
      {periodsIn(page, monthOf)
        .filter(({ first }) => isWithin(first, page))
        .map(({ first }) => (
          <ChartLabel key={first} x={Math.min(cornerOf(first).x, width - 2 * pitch)} y={7}>
            {spellDay(first, 'MMM')}
          </ChartLabel>
        ))}
      {LABELLED_ROWS.map((row) => (
        <ChartLabel key={row} x={7} y={MARGIN + row * pitch + size / 2} anchor="middle">
          {spellDay(page.first + row, 'dd')[0]}
        </ChartLabel>
      ))}
      {/* One path for each shade is far lighter to mount than a shape for each day. */}
      {OPACITY_OF_SHADE.map((opacity, shade) => (
        <Path
          key={shade}
          fill={shade === 0 ? palette.line : palette.accent}
          fillOpacity={opacity}
          d={days
            .filter((day) => shadeOf(day) === shade)
            .map((day) => roundedSquare(cornerOf(day), size))
            .join('')}
        />
      ))}
      {isWithin(ringed, page) && (
        <Rect
          x={cornerOf(ringed).x - 1}
          y={cornerOf(ringed).y - 1}
          width={size + 2}
          height={size + 2}
          rx={CELL_CORNER + 1}
          fill="none"
          stroke={chosen === null ? palette.quiet : palette.text}
          strokeWidth={chosen === null ? 1 : 2}
        />
      )}
    </Chart>
  );
}
