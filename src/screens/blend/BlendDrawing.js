import { Path, Rect } from 'react-native-svg';

import { Drawing } from '../../components/drawings/Drawing';
import { MATERIALS } from '../../constants/materials';
import { Bean, ROAST } from '../../diagrams/parts/Bean';
import { CoffeeBag } from '../../diagrams/parts/CoffeeBag';

/** A bag of coffee behind beans of three roasts. */
export function BlendDrawing() {
  return (
    <Drawing>
      <CoffeeBag transform="translate(36 16) scale(0.37)">
        <Rect x={30} y={100} width={140} height={160} rx={14} fill={MATERIALS.porcelain} />
        <Bean x={100} y={160} size={76} rotation={28} />
        <Path
          d="M58 220h84M74 238h52"
          stroke={MATERIALS.crema}
          strokeWidth={8}
          strokeLinecap="round"
        />
      </CoffeeBag>
      <Bean x={126} y={106} size={26} rotation={-24} roast={ROAST.tan} />
      <Bean x={112} y={130} size={30} rotation={58} roast={ROAST.medium} />
      <Bean x={32} y={130} size={26} rotation={-52} roast={ROAST.light} />
    </Drawing>
  );
}
