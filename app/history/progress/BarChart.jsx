import { Fragment } from 'react';
import { Line, Rect } from 'react-native-svg';
import { HOUR } from '../../../constants/limits';
import { SPACE } from '../../../constants/theme';
import { usePalette } from '../../../context/palette';
import { axisTicks } from '../../../utils/chartScales';
import { formatSpan } from '../../../utils/format';
import { meetsGoal } from '../../../utils/totals';
import { Chart, ChartLabel, useChartWidth, useLabelStyle } from './Chart';

const HEIGHT = 170;
const TOP = SPACE.sm;
const BASE = HEIGHT - SPACE.xl;
const WIDEST_BAR = 28;
/** A few minutes beside a long day must still show. */
const SHORTEST_BAR = 3;

function describe(bars) {
  const studied = bars.filter(({ ms }) => ms > 0);
  if (studied.length === 0) return 'Nothing studied.';
  return studied.map(({ name, ms }) => `${name}: ${formatSpan(ms)}.`).join(' ');
}

/** Each bar is `{ name, label, ms, current }`. A goal is a dashed line, and turns bars green. */
export function BarChart({ title, bars, goalMs, chosen, onChoose }) {
  const palette = usePalette();
  const width = useChartWidth();
  const { fontSize } = useLabelStyle();

  const ticks = axisTicks(Math.max(goalMs, ...bars.map(({ ms }) => ms)) || HOUR);
  const longestTick = Math.max(...ticks.slice(1).map((ms) => formatSpan(ms).length));
  const plotWidth = width - SPACE.sm - longestTick * fontSize * 0.56;
  const pitch = plotWidth / bars.length;
  const barWidth = Math.min(WIDEST_BAR, pitch * 0.66);
  const heightOf = (ms) => (ms / ticks.at(-1)) * (BASE - TOP);
  const levelOf = (ms) => BASE - heightOf(ms);
  const across = (ms) => ({ x1: 0, x2: plotWidth, y1: levelOf(ms), y2: levelOf(ms) });

  function drawBar(bar, index) {
    const middle = (index + 0.5) * pitch;
    const height = Math.max(SHORTEST_BAR, heightOf(bar.ms));
    return (
      <Fragment key={index}>
        {bar.ms > 0 && (
          <Rect
            x={middle - barWidth / 2}
            y={BASE - height}
            width={barWidth}
            height={height}
            rx={Math.min(5, barWidth / 3, height / 2)}
            fill={meetsGoal(bar.ms, goalMs) ? palette.goal : palette.accent}
            opacity={chosen && bar !== chosen ? 0.3 : 1}
          />
        )}
        {bar.label && (
          <ChartLabel
            x={middle}
            y={BASE + 14}
            anchor="middle"
            color={bar.current ? 'accentText' : 'quiet'}
          >
            {bar.label}
          </ChartLabel>
        )}
      </Fragment>
    );
  }

  return (
    <Chart
      width={width}
      height={HEIGHT}
      words={`Chart of ${title}. ${describe(bars)}`}
      onTap={(x) => onChoose(bars[Math.floor(x / pitch)])}
      testID="bar-chart"
    >
      {ticks.map((ms) => (
        <Fragment key={ms}>
          <Line {...across(ms)} stroke={palette.line} />
          <ChartLabel x={plotWidth + SPACE.sm} y={levelOf(ms)}>
            {ms === 0 ? '0' : formatSpan(ms)}
          </ChartLabel>
        </Fragment>
      ))}
      {goalMs > 0 && (
        <Line {...across(goalMs)} stroke={palette.goal} strokeWidth={1.5} strokeDasharray="4 4" />
      )}
      {bars.map(drawBar)}
    </Chart>
  );
}
