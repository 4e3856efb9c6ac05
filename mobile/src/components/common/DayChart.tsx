import { daysBetween, shiftDay } from '@sunpatch/rules/days';
import type { Day, DayRange } from '@sunpatch/rules/days';
import type { Lettered } from '@sunpatch/rules/trends/lines';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Rect, Svg, Text } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';

import { palette, tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';
import { typeface } from '@/constants/typeScale';
import { useFormats } from '@/hooks/useFormats';

export type DayPoint = { day: Day; value: number };

type Props = {
  /** The chart in words, for screen readers. */
  description: string;
  range: DayRange;
  /** Oldest first. */
  points: readonly DayPoint[];
  /** The values to label, lowest first. The first and last are the chart's ends. */
  ticks: readonly number[];
  bands?: readonly { from: number; to: number; tone: Tone }[];
  /** Draws the line across days with no point, for things that aren't measured daily. */
  joinGaps?: boolean;
  /** Days to point out. Say what each letter means beside the chart. */
  marks?: readonly Lettered<{ day: Day }>[];
};

const HEIGHT = 210;
const PADDING = { left: 36, right: 10, top: 10, bottom: 26 };
const LETTER_RADIUS = 9;
const LABEL = { fontFamily: typeface.regular, fontSize: 12, fill: palette.quiet };
const LETTER = { ...LABEL, fontFamily: typeface.bold, fill: palette.link };
const LINE = { data: { stroke: palette.link, strokeWidth: 2 } };
const ANCHORS = ['start', 'middle', 'end'] as const;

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
  const span = Math.max(1, daysBetween(range.from, range.to));
  const [low, high] = [ticks[0]!, ticks.at(-1)!];
  const top = PADDING.top + (marks.length > 0 ? LETTER_RADIUS + 4 : 0);
  const plotWidth = width - PADDING.left - PADDING.right;
  const across = (x: number): number => PADDING.left + (x / span) * plotWidth;
  const down = (y: number): number =>
    top + ((high - y) / (high - low)) * (HEIGHT - top - PADDING.bottom);

  const dots = points.map(({ day, value }) => ({ x: daysBetween(range.from, day), y: value }));
  const line = dots.flatMap((dot, index) => {
    const endsRun = !joinGaps && (dots[index + 1]?.x ?? 0) > dot.x + 1;
    return endsRun ? [dot, { x: dot.x + 1, y: null }] : [dot];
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
              y={down(to)}
              width={plotWidth}
              height={down(from) - down(to)}
              fill={tones[tone].fill}
              opacity={0.6}
            />
          ))}
          {bands.length === 0 &&
            ticks.map((tick) => (
              <Line
                key={tick}
                x1={across(0)}
                x2={across(span)}
                y1={down(tick)}
                y2={down(tick)}
                stroke={palette.controlBorder}
              />
            ))}
          {marks.map(({ day, letter, leads }, index) => {
            const x = across(daysBetween(range.from, day));
            return (
              <G key={index}>
                <Line
                  x1={x}
                  x2={x}
                  y1={top}
                  y2={down(low)}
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
            <Text key={tick} {...LABEL} x={PADDING.left - 8} y={down(tick) + 4} textAnchor="end">
              {String(tick)}
            </Text>
          ))}
          {ANCHORS.map((anchor, index) => {
            const x = Math.round((span * index) / 2);
            return (
              <Text key={anchor} {...LABEL} x={across(x)} y={HEIGHT - 6} textAnchor={anchor}>
                {formats.day(shiftDay(range.from, x), 'short')}
              </Text>
            );
          })}
          {dots.length > 1 && (
            <VictoryLine
              standalone={false}
              groupComponent={<G />}
              width={width}
              height={HEIGHT}
              padding={{ ...PADDING, top }}
              domain={{ x: [0, span], y: [low, high] }}
              data={line}
              style={LINE}
            />
          )}
          {dots.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={across(x)}
              cy={down(y)}
              r={span > 45 ? 1.8 : 3}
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
