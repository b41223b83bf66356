import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { ControlChart } from '../../../components/charts/ControlChart';
import {
  getControlChartBrew,
  getControlChartPoint,
} from '../../../components/charts/controlChartGeometry';
import { MATERIALS } from '../../../constants/materials';
import { getExtractionZone } from '../../../domain/extraction/extractionZone';
import { formatFixed, roundDecimal } from '../../../domain/numbers/decimal';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { Diagram } from '../../Diagram';
import { Cup } from '../../parts/Cup';
import { Clip } from '../../svg/Clip';
import { mapColor, mapRange } from '../../svg/interpolation';
import { createCirclesPath } from '../../svg/paths';
import { Reading } from '../../svg/Reading';
import { Shaded } from '../../svg/Shaded';

const LAYOUT = { x: 38, y: 90, width: 258, height: 168, brewStyle: 'filter' };
const REGION = {
  left: LAYOUT.x,
  top: LAYOUT.y,
  right: LAYOUT.x + LAYOUT.width,
  bottom: LAYOUT.y + LAYOUT.height,
};

const TDS_STOPS = [0.9, 1.3, 1.7];
const SURFACE_COLORS = ['#e6b877', MATERIALS.cremaDark, MATERIALS.grounds];
const BASE_COLORS = ['#c98d4a', MATERIALS.coffee, '#21100a'];

const PARTICLE_PATH = 'M-31-9-20-28 2-33 24-24 33-3 27 20 8 32-16 29-32 12z';
const CELL_PITCH = 9;
// A honeycomb of cells, ordered from the surface inward, which is the order in which they empty.
const CELLS = Array.from({ length: 81 }, (_, index) => {
  const row = Math.floor(index / 9) - 4;
  const column = (index % 9) - 4 + (row % 2) / 2;
  return { x: column * CELL_PITCH, y: row * CELL_PITCH * 0.87, radius: 3.6 };
})
  .filter(({ x, y }) => Math.hypot(x, y) < 34)
  .sort((first, second) => Math.hypot(second.x, second.y) - Math.hypot(first.x, first.y));

/** One magnified coffee particle, whose cells turn pale as they give up their solubles. */
function Particle({ eyPct }) {
  const emptyCount = Math.round(mapRange(eyPct, [14, 26], [0.3, 0.98]) * CELLS.length);
  return (
    <G transform="translate(184 42)">
      <Shaded
        d={PARTICLE_PATH}
        colors={[MATERIALS.crema, MATERIALS.cremaDark]}
        direction="sphere"
      />
      <Clip d={PARTICLE_PATH}>
        <Path d={createCirclesPath(CELLS.slice(0, emptyCount))} fill={MATERIALS.foam} />
        <Path d={createCirclesPath(CELLS.slice(emptyCount))} fill={MATERIALS.espresso} />
      </Clip>
      <Path
        d={PARTICLE_PATH}
        fill="none"
        stroke={MATERIALS.coffeeLight}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}

export default function StrengthAndExtractionDiagram() {
  const [brew, setBrew] = useState({ eyPct: 16.5, tdsPct: 1.05 });
  const zone = getExtractionZone({ brewStyle: LAYOUT.brewStyle, ...brew });
  const tdsText = `${formatFixed(brew.tdsPct, 2)}%`;
  const eyText = `${formatFixed(brew.eyPct, 1)}%`;
  const coffeeColors = [SURFACE_COLORS, BASE_COLORS].map((colors) =>
    mapColor(brew.tdsPct, TDS_STOPS, colors)
  );

  function handleMove(point) {
    const { eyPct, tdsPct } = getControlChartBrew(LAYOUT, point);
    setBrew({ eyPct: roundDecimal(eyPct, 1), tdsPct: roundDecimal(tdsPct, 2) });
  }

  return (
    <Diagram
      hint="Drag the brew into the green"
      caption={{ title: zone.label, text: zone.advice }}
      note="The magnified particle is illustrative. Grind moves a brew along the dashed line; ratio moves the line."
    >
      <Canvas
        height={296}
        description="A glass of coffee and a magnified coffee particle above the brewing control chart"
        overlay={
          <DragPoint
            label="Brew"
            valueText={`${tdsText} strength, ${eyText} extraction`}
            {...getControlChartPoint(LAYOUT, brew)}
            region={REGION}
            onMove={handleMove}
          />
        }
      >
        <Cup
          x={34}
          y={77}
          width={56}
          height={70}
          isTumbler
          layers={[{ colors: coffeeColors, fraction: 0.85 }]}
        />
        <Reading x={70} y={42} value={tdsText} label="Strength" />
        <Particle eyPct={brew.eyPct} />
        <Reading x={226} y={42} value={eyText} label="Extraction" />
        <ControlChart layout={LAYOUT} ratio={brew.eyPct / brew.tdsPct} />
      </Canvas>
    </Diagram>
  );
}
