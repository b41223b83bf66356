import { useState } from 'react';
import { G } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { Cup } from '../../parts/Cup';
import { CupTop } from '../../parts/CupTop';
import { Label } from '../../svg/Label';
import { Tag } from '../../svg/Tag';
import { IDEAL_FOAM_DEPTH_CM, TexturedTulip } from './TexturedTulip';

const GLASS_DEPTH_CM = 7;
const FILL_FRACTION = 0.95;
const BLOB_DEPTH_CM = 1.6;
const LATTE_COLORS = [MATERIALS.crema, MATERIALS.cremaDark];

function getTexture(foamDepthCm) {
  if (foamDepthCm < IDEAL_FOAM_DEPTH_CM.min) {
    return {
      label: 'Watery',
      title: 'Too thin',
      text: 'There is too little foam to float, so the white fades and washes around. Add more air.',
    };
  }
  if (foamDepthCm <= IDEAL_FOAM_DEPTH_CM.max) {
    return {
      label: 'Wet paint',
      title: 'Just right',
      text: 'The foam is loose enough to glide and wrap, and thick enough to hold a crisp line.',
    };
  }
  if (foamDepthCm < BLOB_DEPTH_CM) {
    return {
      label: 'Stiff',
      title: 'Getting thick',
      text: 'The layers barely travel and their lines soften. This milk still suits a plain heart.',
    };
  }
  return {
    label: 'Meringue',
    title: 'Too thick',
    text: 'The foam lands in blobs and stays there, and the cut cannot move it. Add less air.',
  };
}

export default function CanvasAndMicrofoamDiagram() {
  const [foamDepthCm, setFoamDepthCm] = useState(0.7);
  const texture = getTexture(foamDepthCm);
  const foamFraction = foamDepthCm / GLASS_DEPTH_CM;
  const layers = [
    { colors: LATTE_COLORS, fraction: FILL_FRACTION - foamFraction },
    { colors: [MATERIALS.foam, MATERIALS.milkShade], fraction: foamFraction },
  ];

  return (
    <Diagram
      hint="Drag the foam thicker"
      caption={texture}
      note="Illustrative. Only the milk changes."
    >
      <Canvas
        height={228}
        description={`A tulip beside a glass that shows its foam. ${texture.title}`}
      >
        <CupTop hasSaucer={false} transform="translate(100 100) scale(0.86) rotate(-40)">
          <G transform="rotate(40)">
            <TexturedTulip foamDepthCm={foamDepthCm} />
          </G>
        </CupTop>
        <Cup x={256} y={194} width={78} height={124} layers={layers} isTumbler />
        <Tag x={256} y={44} width={84} label={texture.label} isSelected />
        <Label x={100} y={217}>
          From above
        </Label>
        <Label x={256} y={217}>
          From the side
        </Label>
      </Canvas>
      <ParameterSlider
        label="Foam in the cup"
        value={foamDepthCm}
        valueText={`${foamDepthCm.toFixed(1)} cm`}
        min={0.1}
        max={2}
        step={0.1}
        onChange={setFoamDepthCm}
      />
    </Diagram>
  );
}
