import { Drawing } from '../../components/drawings/Drawing';
import { Dripper } from '../../diagrams/parts/Dripper';
import { FrenchPress } from '../../diagrams/parts/FrenchPress';

/** A French press beside a V60. */
export function BrewersDrawing() {
  return (
    <Drawing>
      <FrenchPress x={108} y={134} scale={0.56} liquidLevel={0.7} />
      <Dripper x={42} y={138} scale={0.52} serverLevel={0.55} waterLevel={0.7} isDripping />
    </Drawing>
  );
}
