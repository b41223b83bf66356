import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { createCirclesPath } from '../../svg/paths';

const FACES = {
  happy: {
    brows: 'M-14-9q4-4 9-1M5-10q5-3 9 1',
    mouth: 'M-8 10Q0 22 8 10z',
    tiltDegrees: 4,
    isMouthOpen: true,
  },
  calm: { brows: 'M-14-8q4-3 9-1M5-9q5-2 9 1', mouth: 'M-6 12Q0 17 6 12', tiltDegrees: 0 },
  unsure: { brows: 'M-14-7l9-3M5-12q5-3 9 1', mouth: 'M-5 14q3-2 5 0t6-1', tiltDegrees: -7 },
  upset: { brows: 'M-14-10l9 4M5-6l9-4', mouth: 'M-6 16Q0 10 6 16', tiltDegrees: 0 },
};

const HAIRSTYLES = {
  bun: {
    back: 'M-10-26a12 11 0 1 1 20 0z',
    front: 'M-24 2C-32-40 32-40 24 2Q20-10 12-18 0-10-19-13z',
  },
  bob: {
    back: 'M-29 24C-42-46 42-46 29 24Q0 32-29 24z',
    front: 'M-24-2C-28-36 28-36 24-2Q6-8-6-19-12-8-24-2z',
  },
};

/**
 * A head and torso, with the center of the face at (`x`, `y`). `gazeX` shifts the features sideways.
 * `children` are drawn over the torso, in the character's own units.
 */
export function Character({
  x,
  y,
  mood,
  gazeX,
  hairstyle,
  skinColor,
  hairColor,
  shirtColor,
  children,
}) {
  const face = FACES[mood];
  const hair = HAIRSTYLES[hairstyle];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={hair.back} fill={hairColor} transform={`rotate(${face.tiltDegrees} 0 24)`} />
      <Path d="M-33 130V56Q-33 36-10 33H10Q33 36 33 56V130z" fill={shirtColor} />
      <Path d="M-8 20V34Q0 44 8 34V20z" fill={skinColor} />
      <Path d="M-8 20V29Q0 34 8 29V20z" fill={MATERIALS.shadow} />
      <G transform={`rotate(${face.tiltDegrees} 0 24)`}>
        <Path
          d={createCirclesPath([-23, 23].map((earX) => ({ x: earX, y: 3, radius: 4.5 })))}
          fill={skinColor}
        />
        <Ellipse rx={23} ry={26} fill={skinColor} />
        <Path d={hair.front} fill={hairColor} />
        <G transform={`translate(${gazeX} 1)`} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={createCirclesPath([-13, 13].map((cheekX) => ({ x: cheekX, y: 8, radius: 4 })))}
            fill={MATERIALS.cherryLight}
            opacity={0.2}
          />
          <Circle cx={-9} cy={-1} r={2.4} fill={MATERIALS.ink} />
          <Circle cx={9} cy={-1} r={2.4} fill={MATERIALS.ink} />
          <Path d="M-2 6q2 2 4 0" fill="none" stroke={MATERIALS.coffee} strokeWidth={1.2} />
          <Path d={face.brows} fill="none" stroke={MATERIALS.ink} strokeWidth={1.8} />
          <Path
            d={face.mouth}
            fill={face.isMouthOpen ? MATERIALS.milk : 'none'}
            stroke={MATERIALS.ink}
            strokeWidth={1.6}
          />
        </G>
      </G>
      {children}
    </G>
  );
}

/** An arm through `shoulder`, `elbow` and `hand` (each `[x, y]`), with a sleeve to the elbow. */
export function Arm({ shoulder, elbow, hand, skinColor, shirtColor }) {
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={`M${shoulder}L${elbow}`} stroke={MATERIALS.shadow} strokeWidth={17} />
      <Path d={`M${elbow}L${hand}`} stroke={MATERIALS.shadow} strokeWidth={12} />
      <Path d={`M${elbow}L${hand}`} stroke={skinColor} strokeWidth={10} />
      <Circle cx={hand[0]} cy={hand[1]} r={6.5} fill={skinColor} />
      <Path d={`M${shoulder}L${elbow}`} stroke={shirtColor} strokeWidth={15} />
    </G>
  );
}
