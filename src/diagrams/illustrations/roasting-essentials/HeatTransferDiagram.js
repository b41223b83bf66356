import { useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { Bean, ROAST } from '../../parts/Bean';
import { Magnifier } from '../../parts/Magnifier';
import { Arrow } from '../../svg/Arrow';
import { Label } from '../../svg/Label';
import { Shaded } from '../../svg/Shaded';
import { Tag } from '../../svg/Tag';
import { DRUM, DrumRoaster } from './DrumRoaster';

const CLOSE_UP = { x: 247, y: 132, radius: 50 };
const AIR_COLOR = '#d9531e';
const WAVE_PATH = 'M0 0q3-5 6 0t6 0 6 0 6 0';

function HeatWaves({ angles, distance }) {
  return angles.map((angle) => (
    <G key={angle} transform={`rotate(${angle}) translate(${-distance} 0)`}>
      <Path
        d={WAVE_PATH}
        fill="none"
        stroke={MATERIALS.cherryLight}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path d="M30 0l-7-4v8z" fill={MATERIALS.cherryLight} />
    </G>
  ));
}

// `drumLayer` is centered on the drum, and `closeUpLayer` on the magnified bean.
const HEAT_PATHS = [
  {
    id: 'convection',
    title: 'Convection',
    summary: ['Hot air', 'all around'],
    text: 'A fan pulls hot air through the tumbling beans. It reaches every side at once and does most of the work.',
    drumLayer: (
      <G>
        <Arrow from={[-34, 72]} via={[-46, 0]} to={[-4, -48]} color={AIR_COLOR} strokeWidth={4} />
        <Arrow from={[0, 76]} via={[-8, 0]} to={[28, -44]} color={AIR_COLOR} strokeWidth={4} />
        <Arrow from={[34, 72]} via={[28, 10]} to={[46, -28]} color={AIR_COLOR} strokeWidth={4} />
        <Arrow from={[49, -76]} to={[49, -110]} color={AIR_COLOR} strokeWidth={4} />
      </G>
    ),
    closeUpLayer: (
      <G>
        <Bean size={50} roast={ROAST.light} />
        <Arrow from={[-8, 42]} via={[-48, 2]} to={[-12, -35]} color={AIR_COLOR} strokeWidth={3} />
        <Arrow from={[8, 42]} via={[48, 2]} to={[12, -35]} color={AIR_COLOR} strokeWidth={3} />
      </G>
    ),
  },
  {
    id: 'conduction',
    title: 'Conduction',
    summary: ['Hot metal', 'at one spot'],
    text: 'Beans take heat where they touch the drum wall. If they rest there too long, that spot burns.',
    drumLayer: (
      <G>
        <Path
          d="M45 54A70 70 0 0 1-69-12"
          fill="none"
          stroke={MATERIALS.heat}
          strokeOpacity={0.4}
          strokeWidth={17}
          strokeLinecap="round"
        />
        <Path
          d="M45 54A70 70 0 0 1-69-12"
          fill="none"
          stroke="#ff7a3d"
          strokeWidth={6}
          strokeLinecap="round"
        />
      </G>
    ),
    closeUpLayer: (
      <G>
        <Shaded
          as={Rect}
          x={-50}
          y={20}
          width={100}
          height={30}
          colors={['#ff7a3d', MATERIALS.iron]}
        />
        <Bean y={1} size={54} rotation={90} roast={ROAST.light}>
          <Path d="M25-36Q49 0 25 37 12 0 25-36z" fill="#ff7a3d" />
        </Bean>
        {[-16, 0, 16].map((x) => (
          <Arrow key={x} from={[x, 42]} to={[x, 28]} color={MATERIALS.milk} strokeWidth={2.2} />
        ))}
      </G>
    ),
  },
  {
    id: 'radiation',
    title: 'Radiation',
    summary: ['Heat across', 'a gap'],
    text: 'Hot metal warms the beans that face it without touching them. In most drums it is the smallest share.',
    drumLayer: (
      <G>
        <Circle r={DRUM.radius} fill="none" stroke={MATERIALS.cherryLight} strokeWidth={5} />
        <HeatWaves angles={[60, 95, 130, 165, 200, 235]} distance={66} />
      </G>
    ),
    closeUpLayer: (
      <G>
        <Path d="M-50-50H50v26Q0-52-50-24z" fill={MATERIALS.cherryLight} />
        <Bean y={22} size={54} rotation={90} roast={ROAST.light} />
        <G transform="translate(0 30)">
          <HeatWaves angles={[68, 90, 112]} distance={63} />
        </G>
      </G>
    ),
  },
];

const TARGETS = HEAT_PATHS.map(({ id, title }, index) => ({
  id,
  label: title,
  x: 49 + index * 101,
  y: 286,
  width: 96,
  height: 52,
}));

function CloseUp({ heatPath }) {
  return (
    <G transform={`translate(${CLOSE_UP.x} ${CLOSE_UP.y})`}>
      <Label x={0} y={-64}>
        One bean
      </Label>
      <Magnifier x={0} y={0} radius={CLOSE_UP.radius} backgroundColor={MATERIALS.foam}>
        {heatPath.closeUpLayer}
      </Magnifier>
      {heatPath.summary.map((line, index) => (
        <Label key={line} x={0} y={66 + index * 17} color="text" isStrong>
          {line}
        </Label>
      ))}
    </G>
  );
}

export default function HeatTransferDiagram() {
  const [pathId, setPathId] = useState('convection');
  const heatPath = HEAT_PATHS.find(({ id }) => id === pathId);

  return (
    <Diagram hint="Tap a path for heat" caption={heatPath}>
      <Canvas
        height={308}
        description="Beans tumbling in a drum roaster over a gas burner, with one bean magnified"
        overlay={<TapTargets targets={TARGETS} selectedId={pathId} onSelect={setPathId} />}
      >
        <DrumRoaster />
        <G transform={`translate(${DRUM.x} ${DRUM.y})`}>{heatPath.drumLayer}</G>
        <CloseUp heatPath={heatPath} />
        {TARGETS.map(({ id, label, x, y, width }) => (
          <Tag
            key={id}
            x={x}
            y={y}
            width={width}
            height={34}
            label={label}
            isSelected={id === pathId}
          />
        ))}
      </Canvas>
    </Diagram>
  );
}
