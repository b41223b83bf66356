import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Almond, FoodFrame } from '../../parts/Foods';
import { Shaded } from '../../svg/Shaded';

const BERRY_CENTERS = [
  [-13, 12],
  [14, 13],
  [1, -8],
];
const GRAIN_ROWS_Y = [-14, -4, 6, 16];

export function Berries(props) {
  return (
    <FoodFrame {...props}>
      <Path d="M2-16C6-30 20-32 29-28 26-16 14-12 2-16z" fill={MATERIALS.leaf} />
      {BERRY_CENTERS.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Shaded as={Circle} r={15} colors={['#8f9bdb', '#363c7d']} direction="sphere" />
          <Path d="M2-9l2 3h4l-2 3 1 4-4-2-3 2v-4l-3-2 4-1z" fill="#252a5c" />
        </G>
      ))}
    </FoodFrame>
  );
}

export function TeaLeaves(props) {
  return (
    <FoodFrame {...props}>
      <Shaded
        d="M-6 22C-24 18-30 2-28-12-12-8-2 4-6 22z"
        colors={[MATERIALS.leaf, MATERIALS.leafDark]}
      />
      <Shaded
        d="M-6 22C-12-2 2-22 24-29 30-6 20 16-6 22z"
        colors={[MATERIALS.leafLight, MATERIALS.leaf]}
      />
      <Path
        d="M-10 29Q2 4 19-20M2 7l12-2M7-2 4-12"
        fill="none"
        stroke={MATERIALS.leafDark}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </FoodFrame>
  );
}

export function SugarCubes(props) {
  return (
    <FoodFrame {...props}>
      {['0 -12', '-15 12', '15 12'].map((offset) => (
        <G
          key={offset}
          transform={`translate(${offset})`}
          stroke={MATERIALS.cremaDark}
          strokeLinejoin="round"
        >
          <Path d="M0-16l14 7-14 7-14-7z" fill={MATERIALS.milk} />
          <Path d="M-14-9 0-2v18l-14-7z" fill={MATERIALS.foam} />
          <Path d="M14-9 0-2v18l14-7z" fill={MATERIALS.crema} />
        </G>
      ))}
    </FoodFrame>
  );
}

export function Nuts(props) {
  return (
    <FoodFrame {...props}>
      <Almond x={-12} y={-3} rotation={-16} />
      <Shaded
        d="M14-9C26-3 31 6 30 14 28 30 0 30-2 14-3 6 2-3 14-9z"
        colors={['#a9642f', '#552a12']}
        direction="sphere"
      />
      <Path d="M-1 18q15-8 30 0c-5 11-25 11-30 0z" fill={MATERIALS.foam} stroke={MATERIALS.wood} />
    </FoodFrame>
  );
}

export function StarAnise(props) {
  return (
    <FoodFrame {...props}>
      {[0, 45, 90, 135, 180, 225, 270, 315].map((degrees) => (
        <G key={degrees} transform={`rotate(${degrees})`}>
          <Path d="M0 0C-8-10-7-20 0-30 7-20 8-10 0 0z" fill={MATERIALS.coffee} />
          <Ellipse cy={-15} rx={2.2} ry={5} fill={MATERIALS.crema} />
        </G>
      ))}
    </FoodFrame>
  );
}

export function Wheat(props) {
  const grainsPath = GRAIN_ROWS_Y.map(
    (y) => `M0 ${y + 6}q-12-1-12-14 12 2 12 14 0-12 12-14 0 13-12 14z`
  ).join('');
  return (
    <FoodFrame {...props}>
      <G transform="rotate(24)" stroke={MATERIALS.wood} strokeLinejoin="round">
        <Path d="M0-16V32" strokeWidth={2.5} />
        <Path d={`${grainsPath}M0-14q-7-9 0-18 7 9 0 18z`} fill={MATERIALS.honey} />
      </G>
    </FoodFrame>
  );
}
