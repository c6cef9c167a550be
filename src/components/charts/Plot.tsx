import type {ReactNode} from 'react';
import Svg, {Polyline, Text as SvgText} from 'react-native-svg';
import type {Range} from '../../athletics/types';
import {useTheme} from '../../contexts/ThemeContext';
import {ChartArea, type ChartAreaProps, tickFont} from './ChartArea';

const EDGE = 8;
const X_LABELS = 24;
const Y_LABELS = 40;

type Tick = readonly [value: number, label: string];
type Scale = (value: number) => number;

interface Props extends ChartAreaProps {
  points: readonly {x: number; y: number}[];
  xRange: Range;
  yRange: Range;
  xTicks: readonly Tick[];
  yTicks?: readonly Tick[];
  /** Drawn under the line. */
  children(x: Scale, y: Scale): ReactNode;
}

const scale =
  ({min, max}: Range, from: number, to: number): Scale =>
  value =>
    from + ((value - min) / (max - min)) * (to - from);

/** A line light enough to appear in the same frame as the tap that asks for it. */
export function Plot({
  points,
  xRange,
  yRange,
  xTicks,
  yTicks = [],
  children,
  ...area
}: Props) {
  const {colors} = useTheme();
  const ink = {...tickFont, fill: colors.muted};
  const y = scale(yRange, area.height - X_LABELS, EDGE);

  function draw(width: number) {
    const x = scale(xRange, yTicks.length ? Y_LABELS : EDGE, width - EDGE);
    const anchorAt = (left: number) => {
      if (left > width - Y_LABELS) {
        return 'end';
      }
      return left < X_LABELS ? 'start' : 'middle';
    };
    return (
      <Svg width={width} height={area.height}>
        {children(x, y)}
        <Polyline
          points={points.map(point => `${x(point.x)},${y(point.y)}`).join(' ')}
          fill="none"
          stroke={colors.action}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {xTicks.map(([value, label]) => (
          <SvgText
            key={value}
            {...ink}
            x={x(value)}
            y={area.height - EDGE}
            textAnchor={anchorAt(x(value))}>
            {label}
          </SvgText>
        ))}
        {yTicks.map(([value, label]) => (
          <SvgText
            key={value}
            {...ink}
            x={Y_LABELS - EDGE}
            y={y(value) + tickFont.fontSize / 3}
            textAnchor="end">
            {label}
          </SvgText>
        ))}
      </Svg>
    );
  }

  return <ChartArea {...area}>{draw}</ChartArea>;
}
