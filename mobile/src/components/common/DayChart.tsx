import { daysBetween, shiftDay } from '@sunpatch/rules/days';
import type { Day, DayRange } from '@sunpatch/rules/days';
import type { Lettered } from '@sunpatch/rules/trends/lines';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

import { palette, tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';
import { typeface } from '@/constants/typeScale';
import { useFormats } from '@/hooks/useFormats';

export type DayPoint = { day: Day; value: number };

type Props = {
  /** The accessibility label: a text version of the chart. */
  description: string;
  range: DayRange;
  /** Oldest first. */
  points: readonly DayPoint[];
  /** Y-axis tick values in ascending order. The first and last define the domain. */
  ticks: readonly number[];
  bands?: readonly { from: number; to: number; tone: Tone }[];
  /** Connects points on non-consecutive days, for values that are not measured daily. */
  joinGaps?: boolean;
  /** Days to mark with a lettered vertical line. The caller renders the legend. */
  marks?: readonly Lettered<{ day: Day }>[];
};

const HEIGHT = 210;
const PADDING = { left: 36, right: 10, top: 10, bottom: 26 };
const LETTER_RADIUS = 9;
const LABEL = { fontFamily: typeface.regular, fontSize: 12, fill: palette.quiet };
const LETTER = { ...LABEL, fontFamily: typeface.bold, fill: palette.link };
const ANCHORS = ['start', 'middle', 'end'] as const;

/** Victory supplies `d`. Its own path also passes accessibility props that an SVG path does not support. */
function SeriesPath({ d }: { d?: string }): ReactNode {
  return <Path d={d} fill="none" stroke={palette.link} strokeWidth={2} />;
}

export function DayChart({
  description,
  range,
  points,
  ticks,
  bands = [],
  joinGaps,
  marks = [],
}: Props): ReactNode {
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  const daySpan = Math.max(1, daysBetween(range.from, range.to));
  const minValue = ticks[0]!;
  const maxValue = ticks.at(-1)!;
  const top = PADDING.top + (marks.length > 0 ? LETTER_RADIUS + 4 : 0);
  const plotWidth = width - PADDING.left - PADDING.right;
  const getX = (x: number): number => PADDING.left + (x / daySpan) * plotWidth;
  const getY = (y: number): number =>
    top + ((maxValue - y) / (maxValue - minValue)) * (HEIGHT - top - PADDING.bottom);

  const dataPoints = points.map(({ day, value }) => ({
    x: daysBetween(range.from, day),
    y: value,
  }));
  // A null y value makes Victory break the line.
  const lineData = dataPoints.flatMap((point, index) => {
    const isBeforeGap = !joinGaps && (dataPoints[index + 1]?.x ?? 0) > point.x + 1;
    return isBeforeGap ? [point, { x: point.x + 1, y: null }] : [point];
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {bands.map(({ from, to, tone }) => (
            <Rect
              key={from}
              x={PADDING.left}
              y={getY(to)}
              width={plotWidth}
              height={getY(from) - getY(to)}
              fill={tones[tone].fill}
              opacity={0.6}
            />
          ))}
          {bands.length === 0 &&
            ticks.map((tick) => (
              <Line
                key={tick}
                x1={getX(0)}
                x2={getX(daySpan)}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={palette.controlBorder}
              />
            ))}
          {marks.map(({ day, letter, leads }, index) => {
            const x = getX(daysBetween(range.from, day));
            return (
              <G key={index}>
                <Line
                  x1={x}
                  x2={x}
                  y1={top}
                  y2={getY(minValue)}
                  stroke={palette.inputOutline}
                  strokeDasharray="3 3"
                />
                {leads && (
                  <>
                    <Circle cx={x} cy={LETTER_RADIUS} r={LETTER_RADIUS} fill={palette.softBlue} />
                    <Text {...LETTER} x={x} y={LETTER_RADIUS + 4} textAnchor="middle">
                      {letter}
                    </Text>
                  </>
                )}
              </G>
            );
          })}
          {ticks.map((tick) => (
            <Text key={tick} {...LABEL} x={PADDING.left - 8} y={getY(tick) + 4} textAnchor="end">
              {String(tick)}
            </Text>
          ))}
          {ANCHORS.map((anchor, index) => {
            const x = Math.round((daySpan * index) / 2);
            return (
              <Text key={anchor} {...LABEL} x={getX(x)} y={HEIGHT - 6} textAnchor={anchor}>
                {formats.day(shiftDay(range.from, x), 'short')}
              </Text>
            );
          })}
          {dataPoints.length > 1 && (
            <VictoryLine
              standalone={false}
              groupComponent={<G />}
              width={width}
              height={HEIGHT}
              padding={{ ...PADDING, top }}
              domain={{ x: [0, daySpan], y: [minValue, maxValue] }}
              data={lineData}
              dataComponent={<Curve pathComponent={<SeriesPath />} />}
            />
          )}
          {dataPoints.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={getX(x)}
              cy={getY(y)}
              r={daySpan > 45 ? 1.8 : 3}
              fill={palette.page}
              stroke={palette.link}
              strokeWidth={2}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
