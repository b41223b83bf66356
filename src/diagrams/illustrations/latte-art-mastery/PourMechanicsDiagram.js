import { useState } from 'react';
import { Circle, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { Diagram } from '../../Diagram';
import { CupTop } from '../../parts/CupTop';
import { Jug, JUG_SPOUT } from '../../parts/Jug';
import { Arrow } from '../../svg/Arrow';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { LANDING_POINT, TiltedCup } from './TiltedCup';

const CUP = { x: 112, y: 182 };
const LANDING = { x: CUP.x + LANDING_POINT.x, y: CUP.y + LANDING_POINT.y };
const SPOUT_X = LANDING.x + 14;
const HANDLE_OFFSET = { x: 58, y: -34 };
const HEIGHT_CM = { min: 1, max: 10 };
const UNITS_PER_CM = 10;
const RULER_X = 268;

const getSpoutY = (heightCm) => LANDING.y - heightCm * UNITS_PER_CM;
const getHandlePoint = (heightCm) => ({
  x: SPOUT_X + HANDLE_OFFSET.x,
  y: getSpoutY(heightCm) + HANDLE_OFFSET.y,
});

const REGION = { from: getHandlePoint(HEIGHT_CM.min), to: getHandlePoint(HEIGHT_CM.max) };
const RULER_PATH = Array.from(
  { length: HEIGHT_CM.max + 1 },
  (_, heightCm) => `M${RULER_X} ${getSpoutY(heightCm)}h${heightCm % 5 === 0 ? 10 : 5}`
).join('');

function getCaption(heightCm) {
  if (heightCm < 2) {
    return {
      title: 'Low to draw',
      text: 'The milk lands gently, still moving forward, so its foam skates over the crema.',
    };
  }
  if (heightCm < 6) {
    return {
      title: 'In between',
      text: 'Some foam sinks and some floats back up. You get a weak mark and a muddy canvas.',
    };
  }
  return {
    title: 'High to mix',
    text: 'The thin, fast stream dives under the crema. The cup fills and the surface stays brown.',
  };
}

function Ruler({ spoutY }) {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={`${RULER_PATH}M${RULER_X} ${getSpoutY(0)}V${getSpoutY(HEIGHT_CM.max)}`}
        fill="none"
        stroke={colors.textMuted}
      />
      <Path d={`M${SPOUT_X} ${spoutY}H${RULER_X}`} stroke={colors.accent} strokeDasharray="3 3" />
      <Path d={`M${RULER_X} ${spoutY}l-9-5v10z`} fill={colors.accent} />
      {[0, 5, 10].map((heightCm) => (
        <Label key={heightCm} x={RULER_X + 14} y={getSpoutY(heightCm)} anchor="start">
          {String(heightCm)}
        </Label>
      ))}
      <Label x={RULER_X + 14} y={LANDING.y + 20}>
        cm
      </Label>
    </>
  );
}

function Stream({ spoutY, width }) {
  const path = `M${SPOUT_X + 3} ${spoutY - 1}Q${LANDING.x} ${spoutY} ${LANDING.x} ${LANDING.y}`;
  return (
    <>
      <Path d={path} fill="none" stroke={MATERIALS.porcelainEdge} strokeWidth={width + 1.6} />
      <Path d={path} fill="none" stroke={MATERIALS.milk} strokeWidth={width} />
    </>
  );
}

export default function PourMechanicsDiagram() {
  const [heightCm, setHeightCm] = useState(HEIGHT_CM.min);
  const caption = getCaption(heightCm);
  const spoutY = getSpoutY(heightCm);
  const floatFraction = mapRange(heightCm, [1, 3, 6], [1, 0.4, 0]);
  const mapHeight = (outputs) => mapRange(heightCm, [HEIGHT_CM.min, HEIGHT_CM.max], outputs);

  return (
    <Diagram
      hint="Drag the jug up and down"
      caption={caption}
      note="An illustrative section through the cup."
    >
      <Canvas
        height={278}
        description={`A jug pouring into a tilted cup. ${caption.title}`}
        overlay={
          <DragPoint
            label="Jug height"
            valueText={`${Math.round(heightCm)} cm`}
            {...getHandlePoint(heightCm)}
            region={REGION}
            onMove={({ fraction }) =>
              setHeightCm(mapRange(fraction, [0, 1], [HEIGHT_CM.min, HEIGHT_CM.max]))
            }
          />
        }
      >
        <CupTop hasSaucer={false} transform="translate(62 48) scale(0.4) rotate(180)">
          <Circle
            cx={10 * floatFraction}
            r={62 * floatFraction}
            fill={MATERIALS.milk}
            opacity={0.3 + 0.7 * floatFraction}
          />
        </CupTop>
        <Label x={62} y={108}>
          From above
        </Label>
        <TiltedCup {...CUP} floatFraction={floatFraction} plumeDepth={mapHeight([6, 40])} />
        <Ruler spoutY={spoutY} />
        <Stream spoutY={spoutY} width={mapHeight([7, 3])} />
        <Jug
          hasShadow={false}
          transform={`translate(${SPOUT_X} ${spoutY}) rotate(${mapHeight([-86, -68])}) scale(0.66) translate(${-JUG_SPOUT.x} ${-JUG_SPOUT.y})`}
        />
        {floatFraction > 0.7 ? (
          <Arrow from={[118, 200]} to={[80, 200]} color={MATERIALS.coffee} strokeWidth={2} />
        ) : null}
      </Canvas>
    </Diagram>
  );
}
