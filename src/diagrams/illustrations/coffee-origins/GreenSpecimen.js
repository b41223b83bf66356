import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean, ROAST } from '../../parts/Bean';
import { Clip } from '../../svg/Clip';
import { createCirclesPath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

const GREEN_BEAN = { size: 100, roast: ROAST.green };

function Stone() {
  return (
    <G>
      <Shaded
        d="M-32-18-8-40 24-32 38 2 24 34-12 40-36 16z"
        colors={['#b9bcb2', '#6f736c']}
        direction="diagonal"
      />
      <Path d="M-32-18-8-40 24-32 12-6-14 2z" fill={MATERIALS.highlight} />
      <Path d="M12-6 38 2 24 34-12 40 6 18z" fill={MATERIALS.shadow} />
    </G>
  );
}

function BrokenBean() {
  return (
    <G transform="translate(0 14)">
      <Clip d="M-40-52h80V-4L22 8 12 0-4 16l-12-6-24 12z">
        <Bean {...GREEN_BEAN} />
      </Clip>
      <Path
        d="M35-1 22 8 12 0-4 16l-12-6-18 9"
        fill="none"
        stroke="#e6ead0"
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </G>
  );
}

/** One item on the grading tray, 100 units long: the defect `defectId`, or else a sound bean. */
export function GreenSpecimen({ defectId, soundColor }) {
  switch (defectId) {
    case 'stone':
      return <Stone />;
    case 'broken':
      return <BrokenBean />;
    case 'sour':
      return <Bean size={100} roast={ROAST.tan} color="#ab7440" />;
    case 'black':
      return <Bean size={88} color="#2c2926" />;
    case 'insect':
      return (
        <Bean {...GREEN_BEAN}>
          <Path
            d={createCirclesPath([
              { x: -19, y: -14, radius: 6 },
              { x: 19, y: 17, radius: 5 },
            ])}
            fill="#1d211a"
            stroke="#5f7a62"
            strokeWidth={3.5}
          />
        </Bean>
      );
    case 'unripe':
      return (
        <Bean size={74} roast={ROAST.green} color="#c9cb84">
          <Path
            d="M-28-18q8 6 14 0M-31 2q9 7 17 1M-25 24q7 4 13-1M12-24q7 5 14 1M15-3q8 6 16 0M15 20q6 5 12 0"
            fill="none"
            stroke="#7f8745"
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Bean>
      );
    default:
      return <Bean {...GREEN_BEAN} color={soundColor} />;
  }
}
