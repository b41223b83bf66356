import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean, ROAST } from '../../parts/Bean';
import { Vapor } from '../../parts/Vapor';
import { Arrow } from '../../svg/Arrow';
import { mapRange } from '../../svg/interpolation';
import { DROP_MIN, FIRST_CRACK_MIN, SECOND_CRACK_MIN, YELLOW_MIN } from './roastStages';

const VAPOR_ORIGINS = [
  { x: -24, y: -42 },
  { x: 0, y: -50 },
  { x: 26, y: -47 },
];
const CHAFF_FLAKE_PATH = 'M0 0q6-8 15-4-2 3 0 7Q6 6 0 0z';
const FRACTURES_PATH = 'M3-47l-7 9 4 6-5 7M-3 47l7-9-3-6 5-6';
const FINE_FRACTURES_PATH = 'M-35-10l9 4 3 7 6 1M35 10l-9-3-2-7-7-2';

function Burst({ angles, radius, length }) {
  return angles.map((angle) => (
    <Path
      key={angle}
      d={`M${radius} 0h${length}`}
      transform={`rotate(${angle})`}
      stroke={MATERIALS.heat}
      strokeWidth={length / 4}
      strokeLinecap="round"
    />
  ));
}

function Chaff({ elapsedMin }) {
  const distance = mapRange(elapsedMin, [6, 10], [42, 66]);
  return (
    <G opacity={mapRange(elapsedMin, [5.8, 6.4, 8.5, 9.8], [0, 1, 1, 0])}>
      {[-35, 18, 62, 160, 212].map((angle) => (
        <Path
          key={angle}
          d={CHAFF_FLAKE_PATH}
          transform={`rotate(${angle}) translate(${distance} 0) rotate(${angle + distance * 4})`}
          fill={MATERIALS.cremaLight}
          stroke={MATERIALS.wood}
          strokeWidth={0.7}
        />
      ))}
    </G>
  );
}

/** One bean `elapsedMin` into the roast, centered on the origin, with what it gives off. */
export function RoastingBean({ elapsedMin, stageId }) {
  const roast = mapRange(
    elapsedMin,
    [1, YELLOW_MIN, 7, FIRST_CRACK_MIN, 11, DROP_MIN],
    [ROAST.green, ROAST.yellow, ROAST.tan, 0.5, ROAST.medium, 0.95]
  );
  const fracture = { fill: 'none', stroke: '#1a0d08', strokeWidth: 1.6, strokeLinejoin: 'round' };
  return (
    <G>
      <Vapor
        origins={VAPOR_ORIGINS}
        height={24}
        color={MATERIALS.waterDark}
        opacity={mapRange(elapsedMin, [0, 2, 5, 7], [0.2, 0.9, 0.6, 0])}
      />
      <Bean
        size={mapRange(elapsedMin, [4, FIRST_CRACK_MIN, 9.2, DROP_MIN], [92, 100, 110, 116])}
        rotation={24}
        roast={roast}
      >
        {elapsedMin >= FIRST_CRACK_MIN ? <Path d={FRACTURES_PATH} {...fracture} /> : null}
        {elapsedMin >= SECOND_CRACK_MIN ? <Path d={FINE_FRACTURES_PATH} {...fracture} /> : null}
      </Bean>
      <Chaff elapsedMin={elapsedMin} />
      {stageId === 'firstCrack' ? (
        <Burst angles={[-88, -66, -44, 92, 114, 136]} radius={62} length={14} />
      ) : null}
      {stageId === 'secondCrack' ? (
        <Burst angles={[-80, -55, -10, 10, 30, 100, 125, 170, 190, 210]} radius={64} length={7} />
      ) : null}
      {stageId === 'cooling'
        ? [-1, 1].map((side) => (
            <Arrow
              key={side}
              from={[side * 44, -60]}
              via={[side * 84, 0]}
              to={[side * 48, 60]}
              color={MATERIALS.waterDark}
              strokeWidth={3}
            />
          ))
        : null}
    </G>
  );
}
