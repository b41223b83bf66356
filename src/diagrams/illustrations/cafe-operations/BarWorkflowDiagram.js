import { useState } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { Arrow } from '../../svg/Arrow';
import { Label } from '../../svg/Label';
import { BarCounter, COUNTER } from './BarCounter';
import { CREWS, STATIONS } from './barPlan';
import { GUEST_SHIRT_COLORS, HAIR_COLORS, SKIN_COLORS } from './people';

const AISLE_Y = 50;
const GUEST_Y = 208;
const STATION_WIDTH = 58;
const QUEUE_PITCH = 35;

const TARGETS = STATIONS.map(({ id, title, x }) => ({
  id,
  label: title,
  x,
  y: 130,
  width: STATION_WIDTH,
  height: 96,
}));

/** A person from above. They face down at `angle` 0, and `index` selects their skin and hair. */
function PersonFromAbove({ x, y, angle = 0, index, shirtColor }) {
  const skinColor = SKIN_COLORS[index % SKIN_COLORS.length];
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Path d="M-15 6l4 11M15 6l-4 11" stroke={skinColor} strokeWidth={5.5} strokeLinecap="round" />
      <Path d="M-15 0v7M15 0v7" stroke={shirtColor} strokeWidth={8} strokeLinecap="round" />
      <Ellipse rx={18.5} ry={9} fill={shirtColor} />
      <Circle cy={1} r={11} fill={MATERIALS.shadow} />
      <Path d="M-2.5 10 0 13.5 2.5 10z" fill={skinColor} />
      <Circle cy={2} r={9} fill={skinColor} />
      <Path
        d="M-9.5 3C-12-13 12-13 9.5 3Q3 9-2 5-6 7-9.5 3z"
        fill={HAIR_COLORS[index % HAIR_COLORS.length]}
      />
    </G>
  );
}

function Barista({ role, x, span, index }) {
  const { colors } = useTheme();
  const [left, right] = span;
  return (
    <G>
      <Rect
        x={left - 4}
        y={AISLE_Y - 20}
        width={right - left + 8}
        height={46}
        rx={16}
        fill={colors.success}
        opacity={0.16}
      />
      {x - left > 36 ? (
        <G>
          <Arrow
            from={[x - 24, AISLE_Y + 3]}
            to={[left + 7, AISLE_Y + 3]}
            color="success"
            strokeWidth={1.8}
          />
          <Arrow
            from={[x + 24, AISLE_Y + 3]}
            to={[right - 7, AISLE_Y + 3]}
            color="success"
            strokeWidth={1.8}
          />
        </G>
      ) : null}
      <PersonFromAbove x={x} y={AISLE_Y} index={index} shirtColor={MATERIALS.leaf} />
      <Label x={x} y={16} isStrong color="success">
        {role}
      </Label>
    </G>
  );
}

function StationLabel({ station, isSelected }) {
  const { colors } = useTheme();
  return (
    <G>
      {isSelected ? (
        <Rect
          x={station.x - 31}
          y={COUNTER.top - 4}
          width={62}
          height={COUNTER.height + 10}
          rx={10}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      ) : null}
      <Label x={station.x} y={166} isStrong={isSelected} color={isSelected ? 'text' : 'textMuted'}>
        {station.title}
      </Label>
    </G>
  );
}

export default function BarWorkflowDiagram() {
  const [headCount, setHeadCount] = useState(2);
  const [stationId, setStationId] = useState(null);
  const crew = CREWS[headCount - 1];

  function handleHeadCountChange(nextHeadCount) {
    setHeadCount(nextHeadCount);
    setStationId(null);
  }

  return (
    <Diagram
      hint="Tap a station, or add staff"
      caption={STATIONS.find(({ id }) => id === stationId) ?? crew}
    >
      <Canvas
        height={232}
        description={`A coffee bar from above. ${crew.title} behind five stations, and a line of guests`}
        overlay={<TapTargets targets={TARGETS} selectedId={stationId} onSelect={setStationId} />}
      >
        {crew.baristas.map((barista, index) => (
          <Barista key={barista.role} {...barista} index={index} />
        ))}
        <BarCounter />
        {STATIONS.map((station) => (
          <StationLabel key={station.id} station={station} isSelected={station.id === stationId} />
        ))}
        {GUEST_SHIRT_COLORS.slice(0, crew.queueLength).map((shirtColor, index) => (
          <PersonFromAbove
            key={shirtColor}
            x={32 + index * QUEUE_PITCH + (index > 0 ? 12 : 0)}
            y={GUEST_Y}
            angle={index === 0 ? 180 : 90}
            index={index + 2}
            shirtColor={shirtColor}
          />
        ))}
        <PersonFromAbove
          x={268}
          y={GUEST_Y}
          angle={180}
          index={1}
          shirtColor={GUEST_SHIRT_COLORS[2]}
        />
      </Canvas>
      <ParameterSlider
        label="Baristas on shift"
        value={headCount}
        valueText={String(headCount)}
        min={1}
        max={CREWS.length}
        onChange={handleHeadCountChange}
      />
    </Diagram>
  );
}
