import { Drawing } from '../../../components/drawings/Drawing';
import { createEspressoLayers, Cup } from '../../../diagrams/parts/Cup';
import { EspressoMachine } from '../../../diagrams/parts/EspressoMachine';

/** An espresso machine with a finished shot on its tray. */
export function MachineDrawing() {
  return (
    <Drawing>
      <EspressoMachine x={25} y={22} scale={0.56}>
        <Cup x={90} y={176} width={36} height={26} layers={createEspressoLayers(0.6)} />
      </EspressoMachine>
    </Drawing>
  );
}
