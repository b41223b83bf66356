import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { formatClock } from '../../../domain/time/formatClock';
import { CounterBackdrop } from '../../parts/CounterBackdrop';
import { Cup, getCupLevelY } from '../../parts/Cup';
import { GroundsLayer } from '../../parts/GroundsLayer';
import { Vapor } from '../../parts/Vapor';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { KettleStation, RinseGlass, SampleTray } from './CuppingEquipment';
import { CuppingSpoon } from './CuppingSpoon';
import { STARTS } from './cuppingStages';

export const CUPPING_SCENE_HEIGHT = 250;
const BOWL = { x: 152, y: 230, width: 160, height: 104 };
const FULL_LEVEL = 0.92;
const SURFACE_Y = getCupLevelY(BOWL, FULL_LEVEL);
// Coordinates inside the bowl are relative to the center of its base.
const BOWL_SPAN = { x: -BOWL.width / 2, width: BOWL.width };
const FLOOR_Y = -6;
const PARTICLES = createScatter(70, 12);
const SKIM_END = STARTS.slurp - 0.05;

const TIMELINE = [
  STARTS.pour,
  STARTS.steep,
  STARTS.break,
  STARTS.skim,
  SKIM_END,
  STARTS.slurp,
  STARTS.cool,
  1,
];
const ELAPSED_SECONDS = [0, 15, 240, 260, 300, 600, 840, 1800];
const TEMPERATURES_C = [93, 92, 83, 82, 80, 70, 62, 40];

function Bowl({ progress }) {
  const level = mapRange(progress, [STARTS.pour, STARTS.steep], [0, FULL_LEVEL]);
  const surfaceY = getCupLevelY({ ...BOWL, y: 0 }, level);
  const phases = [STARTS.pour + 0.02, STARTS.steep + 0.04, STARTS.break + 0.02, STARTS.skim];
  const bedHeight = mapRange(progress, phases, [26, 7, 9, 24]);
  const crustHeight = mapRange(progress, phases, [0, 19, 17, 0]);
  const foamHeight = mapRange(
    progress,
    [STARTS.pour, STARTS.steep, STARTS.skim, SKIM_END],
    [0, 3, 7, 0]
  );
  const getBrewColor = (colors) => mapColor(progress, [STARTS.pour, STARTS.skim], colors);
  const colors = [
    getBrewColor([MATERIALS.cremaLight, '#b06e35']),
    getBrewColor([MATERIALS.crema, '#84491f']),
  ];
  // Grounds rise while the bowl fills, and fall again after the break.
  const lift = mapRange(progress, phases, [0, 2, 2, 0]);
  const particles = PARTICLES.map(({ x, y, size }) => ({
    x: BOWL_SPAN.x + x * BOWL_SPAN.width,
    y: mapRange(lift - y, [0, 1], [FLOOR_Y, surfaceY + 6]),
    radius: 1 + size * 1.3,
  }));

  return (
    <Cup {...BOWL} hasHandle={false} layers={[{ colors, fraction: level }]}>
      <Path d={createCirclesPath(particles)} fill={MATERIALS.grounds} />
      <GroundsLayer {...BOWL_SPAN} y={FLOOR_Y - bedHeight} height={bedHeight} />
      <GroundsLayer {...BOWL_SPAN} y={surfaceY + 1} height={crustHeight} />
      <Rect {...BOWL_SPAN} y={surfaceY - 2} height={foamHeight} fill={MATERIALS.cremaLight} />
    </Cup>
  );
}

function Skim({ progress }) {
  const gap = mapRange(progress, [STARTS.skim, SKIM_END], [52, 19]);
  const y = mapRange(progress, [SKIM_END, STARTS.slurp], [SURFACE_Y - 6, SURFACE_Y - 34]);
  const contentColor = progress > STARTS.skim + 0.03 ? MATERIALS.cremaLight : null;
  return [-1, 1].map((side) => (
    <CuppingSpoon
      key={side}
      transform={`translate(${BOWL.x + side * gap} ${y}) scale(${side * 0.85} 0.7) rotate(-36)`}
      contentColor={contentColor}
    />
  ));
}

function Spoons({ progress, stageId }) {
  if (stageId === 'skim') return <Skim progress={progress} />;
  if (stageId === 'break') {
    const strokeAngle = mapRange(progress, [STARTS.break, STARTS.skim], [0, 6 * Math.PI]);
    return (
      <CuppingSpoon
        transform={`translate(${BOWL.x + Math.cos(strokeAngle) * 36} ${SURFACE_Y}) rotate(-42)`}
      />
    );
  }
  if (progress < STARTS.slurp) return null;
  const y = mapRange(
    progress,
    [STARTS.slurp, STARTS.cool - 0.03, STARTS.cool + 0.02, 1],
    [SURFACE_Y - 8, 92, SURFACE_Y - 8, 92]
  );
  return (
    <CuppingSpoon
      transform={`translate(${BOWL.x} ${y}) scale(1.1 0.8) rotate(-6)`}
      contentColor={MATERIALS.coffeeLight}
    />
  );
}

function WallTimer({ progress }) {
  const seconds = Math.round(mapRange(progress, TIMELINE, ELAPSED_SECONDS));
  const temperatureC = Math.round(mapRange(progress, TIMELINE, TEMPERATURES_C));
  return (
    <G>
      <Rect
        x={214}
        y={10}
        width={76}
        height={52}
        rx={9}
        fill={MATERIALS.ink}
        stroke={MATERIALS.steel}
        strokeWidth={2.5}
      />
      <Label x={252} y={28} size={20} color={MATERIALS.milk} isStrong>
        {formatClock(seconds)}
      </Label>
      <Label x={252} y={48} color={MATERIALS.cremaLight}>
        {progress < STARTS.pour ? 'Dry' : `${temperatureC} °C`}
      </Label>
    </G>
  );
}

export function CuppingScene({ progress, stageId }) {
  const aromaOpacity = mapRange(
    progress,
    [STARTS.steep, STARTS.break, STARTS.break + 0.04, STARTS.skim],
    [0.2, 0.35, 1, 0]
  );
  const isDry = stageId === 'dry';
  const aromaOrigins = [-28, 0, 28].map((offsetX) => ({
    x: BOWL.x + offsetX,
    y: isDry ? 186 : 118,
  }));
  return (
    <CounterBackdrop height={CUPPING_SCENE_HEIGHT} counterY={BOWL.y - 4}>
      <WallTimer progress={progress} />
      <KettleStation isPouring={stageId === 'pour'} streamEndY={BOWL.y - 20} />
      <SampleTray x={42} y={BOWL.y} />
      <RinseGlass x={267} y={BOWL.y} hasSpoon={progress < STARTS.break} />
      {stageId === 'pour' ? null : (
        <Vapor
          origins={aromaOrigins}
          height={54}
          color="accent"
          opacity={isDry ? 0.8 : aromaOpacity}
        />
      )}
      <Bowl progress={progress} />
      <Spoons progress={progress} stageId={stageId} />
    </CounterBackdrop>
  );
}
