import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { createRoundedLoopPath } from '../svg/paths';
import { CUP_SURFACE_RADIUS } from './CupTop';

const FOAM_COLOR = '#fffaf0';
const EDGE_COLOR = '#cf9350';
const HALO_COLOR = '#8f4a1b';

const createOutlinePath = (outline) => createRoundedLoopPath(outline, CUP_SURFACE_RADIUS);

/**
 * Latte art, as a child of CupTop. `layers` and `line` are outlines from `simulatePour`.
 * `isLastLayerJoined` merges the newest layer into the line, as a swan's head joins its neck.
 */
export const FoamPattern = memo(function FoamPattern({
  layers,
  line,
  isLastLayerJoined = false,
  edgeWidth = 1.3,
  edgeColor = EDGE_COLOR,
  opacity = 1,
}) {
  if (layers.length === 0) return null;
  const paths = (line ? [...layers, line] : layers).map(createOutlinePath);

  return (
    <G opacity={opacity} strokeLinejoin="round">
      <Path
        d={paths.join('')}
        fill="none"
        stroke={HALO_COLOR}
        strokeOpacity={0.28}
        strokeWidth={7}
      />
      {paths.map((path, index) => (
        <Path key={index} d={path} fill={FOAM_COLOR} stroke={edgeColor} strokeWidth={edgeWidth} />
      ))}
      {isLastLayerJoined ? <Path d={paths[layers.length - 1]} fill={FOAM_COLOR} /> : null}
    </G>
  );
});
