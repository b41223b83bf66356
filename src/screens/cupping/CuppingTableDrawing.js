import { Circle, G, Path } from 'react-native-svg';

import { Drawing } from '../../components/drawings/Drawing';
import { PORCELAIN_PROPS } from '../../components/drawings/porcelain';
import { MATERIALS } from '../../constants/materials';
import { Lemon } from '../../diagrams/parts/Foods';
import { Shaded } from '../../diagrams/svg/Shaded';

function Bowl({ x, y, radius }) {
  return (
    <>
      <Circle cx={x + 2} cy={y + 3} r={radius} fill={MATERIALS.shadow} />
      <Circle cx={x} cy={y} r={radius} {...PORCELAIN_PROPS} />
      <Shaded
        as={Circle}
        cx={x}
        cy={y}
        r={radius * 0.8}
        direction="radial"
        colors={[MATERIALS.espresso, MATERIALS.coffee, MATERIALS.coffee, MATERIALS.crema]}
      />
    </>
  );
}

/** Cupping bowls from above, with a spoon and a slice of lemon. */
export function CuppingTableDrawing() {
  return (
    <Drawing>
      <Bowl x={52} y={52} radius={30} />
      <Bowl x={48} y={112} radius={24} />
      <Lemon x={106} y={38} size={32} />
      <Bowl x={104} y={98} radius={36} />
      <G transform="translate(108 102) rotate(-42)">
        <Path
          d="M-2 10-4 56a4 4 0 0 0 8 0L2 10z"
          fill={MATERIALS.steel}
          stroke={MATERIALS.steelDark}
          strokeWidth={0.8}
        />
        <Shaded
          as={Circle}
          r={13}
          direction="sphere"
          colors={[MATERIALS.steelLight, MATERIALS.steel, MATERIALS.steelDark]}
        />
      </G>
    </Drawing>
  );
}
