import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useColors } from '@/contexts/theme-context';
import type { PricePoint, PriceSeries } from '@/lib/price-history';

export const PLOT_HEIGHT = 128;
/** Keeps the markers at the edges whole. */
export const PLOT_INSET = 8;

/** Above this count, markers would overlap into a band that hides the line. */
const MAX_MARKER_COUNT = 24;

type MarkerProps = { x: number; y: number; radius: number; isInferred: boolean; isFilled: boolean };

/** An inferred price is a diamond, and any other a circle. */
function PriceMarker({ x, y, radius, isInferred, isFilled }: MarkerProps): ReactElement {
  const colors = useColors();
  const color = isInferred ? colors.warning : colors.accent;
  const paint = { stroke: color, strokeWidth: 1.75, fill: isFilled ? color : colors.surface };
  if (!isInferred) return <Circle testID="price-point" cx={x} cy={y} r={radius} {...paint} />;
  const size = radius * 1.25;
  const outline = `M${x} ${y - size}L${x + size} ${y}L${x} ${y + size}L${x - size} ${y}z`;
  return <Path testID="inferred-price-point" d={outline} {...paint} />;
}

type Props = { series: PriceSeries; width: number; selectedPoint: PricePoint | undefined };

export function PricePlot({ series, width, selectedPoint }: Props): ReactElement {
  const colors = useColors();
  const { points, scale } = series;
  const getX = (fraction: number): number => PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
  const getY = (fraction: number): number =>
    PLOT_INSET + (1 - fraction) * (PLOT_HEIGHT - 2 * PLOT_INSET);

  const isDense = points.length > MAX_MARKER_COUNT;
  const markedPoints = points.filter(
    (point) => !isDense || point.source === 'inferred' || point === selectedPoint,
  );
  const markerRadius = isDense ? 3 : 4;
  const line = `M${points.map(({ x, y }) => `${getX(x).toFixed(1)} ${getY(y).toFixed(1)}`).join('L')}`;
  const area = `${line}V${getY(0)}H${getX(points[0]?.x ?? 0)}z`;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {scale.ticks.map((tick, index) => {
        const y = getY(index / (scale.ticks.length - 1));
        return (
          <Line key={tick} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="2 4" />
        );
      })}
      <Path d={area} fill={colors.accent} fillOpacity={0.1} />
      <Path
        testID="price-line"
        d={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={isDense ? 1.75 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {selectedPoint && (
        <Line
          x1={getX(selectedPoint.x)}
          x2={getX(selectedPoint.x)}
          y1={getY(0)}
          y2={getY(1)}
          stroke={colors.textSecondary}
        />
      )}
      {markedPoints.map((point, index) => (
        <PriceMarker
          key={index}
          x={getX(point.x)}
          y={getY(point.y)}
          radius={point === selectedPoint ? 5 : markerRadius}
          isInferred={point.source === 'inferred'}
          isFilled={point === selectedPoint}
        />
      ))}
    </Svg>
  );
}
