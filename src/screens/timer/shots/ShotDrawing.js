import { Path } from 'react-native-svg';

import { Drawing } from '../../../components/drawings/Drawing';
import { MATERIALS } from '../../../constants/materials';
import { createEspressoLayers, Cup } from '../../../diagrams/parts/Cup';
import { Portafilter } from '../../../diagrams/parts/Portafilter';
import { Stopwatch } from '../../../diagrams/parts/Stopwatch';

/** An espresso that runs into its cup, beside a stopwatch. */
export function ShotDrawing() {
  return (
    <Drawing>
      <Path d="M49 70v46M68 70v46" stroke={MATERIALS.cremaDark} strokeWidth={2.6} />
      <Portafilter x={58.5} y={34} scale={0.86} />
      <Cup
        x={58.5}
        y={136}
        width={60}
        height={50}
        layers={createEspressoLayers(0.55)}
        hasHandle={false}
      />
      <Stopwatch x={120} y={108} scale={0.62} seconds={28} targetRange={{ min: 25, max: 32 }} />
    </Drawing>
  );
}
