import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { createCirclesPath } from '../svg/paths';
import { createSectorPath, getPolarPoint } from '../svg/polar';
import { Shaded } from '../svg/Shaded';

// Each food stands for a flavor. It is centered on (`x`, `y`) and about `size` units across.

const NATIVE_SIZE = 60;
const LEMON_SEGMENTS_PATH = [0, 45, 90, 135, 180, 225, 270, 315]
  .map((degrees) =>
    createSectorPath({
      innerRadius: 3,
      outerRadius: 22,
      startDegrees: degrees + 3,
      endDegrees: degrees + 42,
    })
  )
  .join('');
const CHOCOLATE_SQUARES = [-24, -8, 8].flatMap((y) =>
  [-17, 1].map((x) => `M${x + 1} ${y + 2}h14v12h-14z`)
);
const STAMENS_PATH = createCirclesPath(
  [36, 108, 180, 252, 324].map((degrees) => ({ ...getPolarPoint(9, degrees), radius: 1.8 }))
);

/** Positions `children`, which are drawn 60 units across around the origin. */
export function FoodFrame({ x = 0, y = 0, size = NATIVE_SIZE, children }) {
  return <G transform={`translate(${x} ${y}) scale(${size / NATIVE_SIZE})`}>{children}</G>;
}

export function Lemon({ rindColor = '#e3b712', fleshColor = '#f2cc2e', ...props }) {
  return (
    <FoodFrame {...props}>
      <Circle r={27} fill="#fffbe0" stroke={rindColor} strokeWidth={4} />
      <Shaded d={LEMON_SEGMENTS_PATH} colors={['#fdf0a0', fleshColor]} direction="radial" />
    </FoodFrame>
  );
}

export function Almond({ rotation, ...props }) {
  return (
    <FoodFrame {...props}>
      <G transform={`rotate(${rotation})`}>
        <Shaded
          d="M0-27C14-14 18 4 12 17 7 27-7 27-12 17-18 4-14-14 0-27z"
          colors={['#d08f52', '#8f5023']}
          direction="sphere"
        />
        <Path
          d="M0-18v36M-5-12q-5 14-2 26M5-12q5 14 2 26"
          fill="none"
          stroke={MATERIALS.coffee}
          strokeOpacity={0.5}
        />
      </G>
    </FoodFrame>
  );
}

export function HoneyJar(props) {
  return (
    <FoodFrame {...props}>
      <Shaded
        d="M-16-19h32v4c6 3 9 8 9 15v17q0 11-11 11h-28q-11 0-11-11V0c0-7 3-12 9-15z"
        colors={['#fbcf5f', '#cf7d14']}
        direction="sphere"
        stroke="#b56a10"
      />
      <Rect x={-19} y={-28} width={38} height={10} rx={3} fill={MATERIALS.wood} />
      <Path d="M0-6l10 6v12l-10 6-10-6V0z" fill={MATERIALS.foam} />
      <Path d="M0-1c7 8 4 13 0 13s-7-5 0-13z" fill="#cf7d14" />
      <Path d="M-18-4v18" stroke={MATERIALS.highlight} strokeWidth={3.5} strokeLinecap="round" />
    </FoodFrame>
  );
}

export function Chocolate(props) {
  return (
    <FoodFrame {...props}>
      <G transform="rotate(14)">
        <Rect
          x={-19}
          y={-26}
          width={38}
          height={52}
          rx={3}
          fill={MATERIALS.espresso}
          stroke={MATERIALS.coffeeLight}
        />
        <Shaded
          d={CHOCOLATE_SQUARES.join('')}
          colors={['#84502f', '#54301a']}
          direction="diagonal"
        />
        <Path d="M-21 8l9-4 8 4 9-6 8 3 8-4v10h-42z" fill={MATERIALS.steelLight} />
        <Path d="M-21 13l42-5v20h-42z" fill={MATERIALS.cherry} />
      </G>
    </FoodFrame>
  );
}

export function Blossom(props) {
  return (
    <FoodFrame {...props}>
      {[0, 72, 144, 216, 288].map((degrees) => (
        <Path
          key={degrees}
          d="M0 0C-16-10-12-24 0-30 12-24 16-10 0 0z"
          fill={MATERIALS.milk}
          stroke="#b784a8"
          transform={`rotate(${degrees})`}
        />
      ))}
      <Circle r={5} fill={MATERIALS.honey} />
      <Path d={STAMENS_PATH} fill={MATERIALS.crema} />
    </FoodFrame>
  );
}

export function Cinnamon(props) {
  return (
    <FoodFrame {...props}>
      {[-18, -48].map((degrees) => (
        <G key={degrees} transform={`rotate(${degrees})`}>
          <Shaded
            as={Rect}
            x={-31}
            y={-7}
            width={62}
            height={14}
            rx={4}
            colors={['#b9703a', '#7a3f1b']}
          />
          <Path
            d="M-30-1H24M24-1c0-6 7-5 6 1s-6 5-6 2"
            fill="none"
            stroke={MATERIALS.espresso}
            strokeWidth={1.3}
          />
        </G>
      ))}
    </FoodFrame>
  );
}
