import type { Consumption } from '@electricity-bill/domain/books/consumption';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Line, Polygon, Rect } from 'react-native-svg';
import { useColours } from '../../theme/theme';

export const CHART_HEIGHT = 160;

/** Room above the tallest bar, for its mark. */
const HEADROOM = 16;
const MAX_BAR_WIDTH = 32;
const MARK_SIZE = 12;
const GROW_MS = 450;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface BarProps {
  x: number;
  width: number;
  height: number;
  fill: string;
  faint: boolean;
  growth: SharedValue<number>;
}

function Bar({ height, growth, faint, ...shape }: BarProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    y: CHART_HEIGHT - height * growth.value,
    height: height * growth.value,
  }));
  return (
    <AnimatedRect
      testID="bar"
      {...shape}
      rx={2}
      stroke={faint ? shape.fill : undefined}
      fillOpacity={faint ? 0.25 : 1}
      animatedProps={animatedProps}
    />
  );
}

export type MarkKind = 'average' | 'highest' | 'noReading' | 'estimated';

/** Each mark has a shape of its own, so that none rests on colour. It is centred on `x`, `y`. */
function Mark({
  kind,
  x,
  y,
  length = MARK_SIZE,
}: {
  kind: MarkKind;
  x: number;
  y: number;
  length?: number;
}): ReactNode {
  const { text, warning, secondary, primary } = useColours();
  switch (kind) {
    case 'average':
      return (
        <Line
          x1={x - length / 2}
          x2={x + length / 2}
          y1={y}
          y2={y}
          stroke={text}
          strokeWidth={1.5}
          strokeDasharray="5 2"
        />
      );
    case 'highest':
      return (
        <Polygon
          points={`${x - 5},${y - 4} ${x + 5},${y - 4} ${x},${y + 4}`}
          fill={warning}
        />
      );
    case 'noReading':
      return (
        <Circle
          cx={x}
          cy={y}
          r={3.5}
          fill="none"
          stroke={secondary}
          strokeWidth={1.5}
        />
      );
    case 'estimated':
      return (
        <Rect
          x={x - 4}
          y={y - 5}
          width={8}
          height={10}
          rx={2}
          fill={primary}
          fillOpacity={0.25}
          stroke={primary}
        />
      );
  }
}

export function LegendMark({ kind }: { kind: MarkKind }): ReactNode {
  return (
    <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE}>
      <Mark kind={kind} x={MARK_SIZE / 2} y={MARK_SIZE / 2} />
    </Svg>
  );
}

interface Props {
  consumption: Consumption;
  selected: number;
  width: number;
}

export function Bars({ consumption, selected, width }: Props): ReactNode {
  const { periods, averageKwh, highest } = consumption;
  const colours = useColours();
  const growth = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    growth.set(withTiming(1, { duration: GROW_MS }));
  }, [growth]);

  const slot = width / periods.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.68);
  const centreOf = (index: number): number => slot * (index + 0.5);
  const heightOf = (kwh: number): number =>
    Math.max(2, (kwh / (highest?.kwh ?? 1)) * (CHART_HEIGHT - HEADROOM));

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <Rect
        x={slot * selected}
        width={slot}
        height={CHART_HEIGHT}
        rx={3}
        fill={colours.border}
      />
      {periods.map(({ period, kwh, estimated }, index) => (
        <Bar
          key={period}
          x={centreOf(index) - barWidth / 2}
          width={barWidth}
          height={heightOf(kwh)}
          fill={
            index === selected
              ? colours.text
              : kwh > 0
                ? colours.primary
                : colours.secondary
          }
          faint={Boolean(estimated)}
          growth={growth}
        />
      ))}
      {periods.map(
        ({ period, kwh }, index) =>
          kwh === 0 && (
            <Mark
              key={period}
              kind="noReading"
              x={centreOf(index)}
              y={CHART_HEIGHT - 10}
            />
          ),
      )}
      {highest && (
        <Mark
          kind="highest"
          x={centreOf(periods.indexOf(highest))}
          y={HEADROOM / 2}
        />
      )}
      {averageKwh !== undefined && (
        <Mark
          kind="average"
          x={width / 2}
          y={CHART_HEIGHT - heightOf(averageKwh)}
          length={width}
        />
      )}
    </Svg>
  );
}
