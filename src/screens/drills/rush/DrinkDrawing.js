import { Drawing } from '../../../components/drawings/Drawing';
import { MATERIALS } from '../../../constants/materials';
import { Cup } from '../../../diagrams/parts/Cup';
import { IceCubes } from '../../../diagrams/parts/IceCubes';
import { Vapor } from '../../../diagrams/parts/Vapor';

const ESPRESSO = [MATERIALS.coffee, MATERIALS.espresso];
const FILTER = [MATERIALS.cremaDark, MATERIALS.coffee];
const CHOCOLATE = [MATERIALS.coffeeLight, MATERIALS.woodDark];
const CREMA = [MATERIALS.cremaLight, MATERIALS.cremaDark];
const LATTE = [MATERIALS.cremaLight, MATERIALS.crema];
const MILK = [MATERIALS.milk, MATERIALS.foam];

const DEMITASSE = { width: 72, height: 60 };
const CUP = { width: 100, height: 80 };
const TUMBLER = { width: 84, height: 112, isTumbler: true };

// Each layer is `[colors, fraction]`, from the bottom up.
const DRINKS_BY_ID = {
  espresso: {
    vessel: DEMITASSE,
    layers: [
      [ESPRESSO, 0.5],
      [CREMA, 0.14],
    ],
  },
  longBlack: {
    vessel: CUP,
    layers: [
      [ESPRESSO, 0.76],
      [CREMA, 0.08],
    ],
  },
  flatWhite: {
    vessel: CUP,
    layers: [
      [LATTE, 0.82],
      [MILK, 0.1],
    ],
  },
  cappuccino: {
    vessel: CUP,
    layers: [
      [LATTE, 0.64],
      [MILK, 0.3],
    ],
  },
  oatLatte: {
    vessel: TUMBLER,
    layers: [
      [LATTE, 0.8],
      [MILK, 0.13],
    ],
  },
  mocha: {
    vessel: TUMBLER,
    layers: [
      [ESPRESSO, 0.14],
      [CHOCOLATE, 0.64],
      [MILK, 0.15],
    ],
  },
  icedLatte: {
    vessel: TUMBLER,
    layers: [
      [MILK, 0.5],
      [FILTER, 0.38],
    ],
    isIced: true,
  },
  hotChocolate: {
    vessel: CUP,
    layers: [
      [CHOCOLATE, 0.76],
      [MILK, 0.16],
    ],
  },
  pourOver: { vessel: CUP, layers: [[FILTER, 0.8]] },
  batchFilter: { vessel: CUP, layers: [[FILTER, 0.86]] },
};

/** The finished drink `drinkId`, a key of RUSH_DRINKS. */
export function DrinkDrawing({ drinkId }) {
  const { vessel, layers, isIced } = DRINKS_BY_ID[drinkId];
  const vaporOrigins = [68, 92].map((x) => ({ x, y: 142 - vessel.height }));
  return (
    <Drawing>
      <Cup
        x={80}
        y={150}
        {...vessel}
        layers={layers.map(([colors, fraction]) => ({ colors, fraction }))}
      >
        {isIced ? <IceCubes surfaceY={-96} /> : null}
      </Cup>
      {!isIced && <Vapor origins={vaporOrigins} height={27} opacity={0.4} />}
    </Drawing>
  );
}
