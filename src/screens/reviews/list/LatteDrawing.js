import { Path } from 'react-native-svg';

import { Drawing } from '../../../components/drawings/Drawing';
import { MATERIALS } from '../../../constants/materials';
import { CupTop } from '../../../diagrams/parts/CupTop';

const HEART_PATH = 'M0 72C-14 50-66 32-66-14-66-58-16-68 0-38 16-68 66-58 66-14 66 32 14 50 0 72z';

/** A latte from above, poured with a layered heart. */
export function LatteDrawing() {
  return (
    <Drawing>
      <CupTop transform="translate(80 80) scale(0.48)">
        <Path d={HEART_PATH} fill={MATERIALS.milk} />
        <Path
          d={HEART_PATH}
          fill="none"
          stroke={MATERIALS.crema}
          strokeWidth={4}
          transform="translate(0 -6) scale(0.72)"
        />
        <Path
          d={HEART_PATH}
          fill="none"
          stroke={MATERIALS.crema}
          strokeWidth={6}
          transform="translate(0 -12) scale(0.42)"
        />
      </CupTop>
    </Drawing>
  );
}
