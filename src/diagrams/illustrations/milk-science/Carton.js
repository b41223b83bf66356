import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Label } from '../../svg/Label';
import { Shaded } from '../../svg/Shaded';

const { porcelain, porcelainEdge, porcelainShade, shadow } = MATERIALS;
const LINE_HEIGHT = 14;
const SIDE_PATH = 'M26 0 44-6V-112L34-138 26-108z';

/**
 * A gable-top carton, from x -40 to 44 and 148 high, standing on the origin. `children` are its
 * emblem, centered on the front. A hyphen in `name` becomes a line break.
 */
export function Carton({ transform, color, name, children }) {
  const nameLines = name?.split('-') ?? [];
  return (
    <G transform={transform} strokeLinejoin="round">
      <Ellipse cx={2} rx={48} ry={5} fill={shadow} />
      <Path d={SIDE_PATH} fill={porcelainShade} stroke={porcelainEdge} />
      <Path d="M26 0 44-6V-44L26-38z" fill={color} />
      <Path d={SIDE_PATH} fill={shadow} />
      <Shaded
        as={Rect}
        x={-40}
        y={-108}
        width={66}
        height={108}
        colors={[porcelain, porcelainShade]}
        stroke={porcelainEdge}
      />
      <Path d="M-40 0V-38q16-9 33-2t33 2V0z" fill={color} />
      <Path d="M-40-108-31-138H34L26-108z" fill={color} />
      <Path d="M-40-108-31-138H34L26-108z" fill={MATERIALS.highlight} />
      <Rect x={-31} y={-148} width={65} height={10} rx={1.5} fill={color} />
      <Ellipse cx={-3} cy={-121} rx={10} ry={7} fill={porcelainEdge} />
      <Ellipse cx={-3} cy={-124} rx={10} ry={7} fill={porcelain} />
      <G transform="translate(-7 -75)">{children}</G>
      {nameLines.map((line, index) => (
        <Label
          key={line}
          x={-7}
          y={-19 + (index - (nameLines.length - 1) / 2) * LINE_HEIGHT}
          color={porcelain}
          isStrong
        >
          {line}
        </Label>
      ))}
    </G>
  );
}
