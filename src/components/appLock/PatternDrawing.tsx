import type { ReactElement } from 'react';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import {
  DOT_INDEXES,
  getDotCenter,
  GRID_SIZE,
  type GridPoint,
  type Pattern,
} from '../../services/appLock/pattern';

type Props = {
  size: number;
  pattern: Pattern;
  /** The line continues from the last dot to this point. */
  touchPoint: GridPoint | null;
};

/** In cells. */
const DOT_RADIUS = 0.08;
const SELECTED_DOT_RADIUS = 0.11;
const HALO_RADIUS = 0.28;
const LINE_WIDTH = 0.06;

export default function PatternDrawing({ size, pattern, touchPoint }: Props): ReactElement {
  const { accent, controlOutline } = usePalette();
  const points = [...pattern.map(getDotCenter), ...(touchPoint ? [touchPoint] : [])];

  function renderDot(dotIndex: number): ReactElement {
    const { x, y } = getDotCenter(dotIndex);
    if (!pattern.includes(dotIndex)) {
      return <Circle key={dotIndex} cx={x} cy={y} r={DOT_RADIUS} fill={controlOutline} />;
    }
    return (
      <G key={dotIndex}>
        <Circle cx={x} cy={y} r={HALO_RADIUS} fill={accent} fillOpacity={0.18} />
        <Circle cx={x} cy={y} r={SELECTED_DOT_RADIUS} fill={accent} />
      </G>
    );
  }

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
      {DOT_INDEXES.map(renderDot)}
      {points.length > 1 && (
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={accent}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
