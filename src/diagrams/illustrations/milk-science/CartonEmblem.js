import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Almond } from '../../parts/Foods';
import { createCirclesPath } from '../../svg/paths';

const OAT_GRAINS = [
  'translate(1 -10) rotate(5)',
  'translate(0 -2) rotate(-50)',
  'translate(0 2) rotate(55)',
  'translate(-1 11) rotate(-55)',
  'translate(-1 15) rotate(60)',
];
const SOYBEANS_PATH = createCirclesPath([-13, 0, 13].map((y) => ({ x: 0, y, radius: 5.5 })));

function CowEmblem() {
  return (
    <G stroke={MATERIALS.ink} strokeWidth={1.3} strokeLinejoin="round">
      <Path d="M-9-16q-7-2-6-9 2 4 9 5zM9-16q7-2 6-9-2 4-9 5z" fill={MATERIALS.parchment} />
      <Path d="M-12-14q-9-4-13 2 5 7 13 4zM12-14q9-4 13 2-5 7-13 4z" fill={MATERIALS.ink} />
      <Path d="M-13-11q0-9 13-9t13 9L11 10H-11z" fill={MATERIALS.milk} />
      <Path d="M3-20q10 1 10 9v3Q2-9 3-20z" fill={MATERIALS.ink} />
      <Path d="M-14 12q0-9 14-9t14 9T0 22-14 12z" fill="#f2b8ac" />
      <Path d="M-6-5v2M6-5v2M-5 11v2M5 11v2" strokeWidth={3} strokeLinecap="round" />
    </G>
  );
}

function OatEmblem() {
  return (
    <>
      <Path
        d="M-3 27Q-1 8 1-12"
        fill="none"
        stroke={MATERIALS.wood}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {OAT_GRAINS.map((transform) => (
        <Path
          key={transform}
          d="M0 0Q-8-9 0-19 8-9 0 0z"
          transform={transform}
          fill={MATERIALS.honey}
          stroke={MATERIALS.wood}
        />
      ))}
    </>
  );
}

function SoyEmblem() {
  return (
    <G transform="rotate(35)">
      <Path
        d="M0-29C13-19 10-10 9-6q2 6 0 12C11 14 10 21 0 29-10 21-11 14-9 6q-2-6 0-12C-10-10-13-19 0-29z"
        fill={MATERIALS.leaf}
      />
      <Path d={SOYBEANS_PATH} fill={MATERIALS.greenBeanLight} />
    </G>
  );
}

function AlmondEmblem() {
  return <Almond rotation={22} />;
}

const EMBLEMS = { dairy: CowEmblem, oat: OatEmblem, soy: SoyEmblem, almond: AlmondEmblem };

/** The picture on a Carton of `source`, which is a key of EMBLEMS. */
export function CartonEmblem({ source }) {
  const Emblem = EMBLEMS[source];
  return <Emblem />;
}
