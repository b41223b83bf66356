import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { formatField } from '../../../domain/recipe/recipeFields';
import { createRecipe } from '../../../domain/recipe/solveRecipe';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { Cup, getCupLevelY } from '../../parts/Cup';
import { DigitalScale } from '../../parts/DigitalScale';
import { Portafilter } from '../../parts/Portafilter';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Meter } from '../../svg/Meter';

const DOSE_G = 18;
const YIELD_RANGE_G = [18, 60];
const CUP = { x: 96, y: 190, width: 112, height: 104 };
const CUP_CAPACITY_G = 66;
const CREMA_FRACTION = 0.11;

const STYLES = [
  {
    name: 'Ristretto',
    minYieldG: 18,
    typicalYieldG: 18,
    text: 'Syrupy and intense. So little water has passed that much of the sweetness is still in the puck.',
  },
  {
    name: 'Espresso',
    minYieldG: 28,
    typicalYieldG: 36,
    text: 'The usual starting point. There is enough water to extract sweetness, and the body is still rich.',
  },
  {
    name: 'Lungo',
    minYieldG: 46,
    typicalYieldG: 54,
    text: 'Lighter and more open. The pale end of the shot extracts a little more and dilutes everything before it.',
  },
];

const getSurfaceY = (yieldG) => getCupLevelY(CUP, yieldG / CUP_CAPACITY_G);

function Shot({ yieldG }) {
  const getColor = (short, long) => mapColor(yieldG, YIELD_RANGE_G, [short, long]);
  const layers = [
    {
      colors: [
        getColor(MATERIALS.espresso, MATERIALS.coffeeLight),
        getColor('#241007', MATERIALS.coffee),
      ],
      fraction: yieldG / CUP_CAPACITY_G - CREMA_FRACTION,
    },
    {
      colors: [
        getColor(MATERIALS.cremaDark, MATERIALS.cremaLight),
        getColor(MATERIALS.coffee, MATERIALS.crema),
      ],
      fraction: CREMA_FRACTION,
    },
  ];
  const surfaceY = getSurfaceY(yieldG) + 1;
  return (
    <G>
      <Path
        d={`M${CUP.x - 13} 58V${surfaceY}M${CUP.x + 13} 58V${surfaceY}`}
        stroke={getColor(MATERIALS.coffee, MATERIALS.cremaLight)}
        strokeWidth={3}
      />
      <Portafilter x={CUP.x} y={6} scale={1.2} />
      <Cup {...CUP} layers={layers} isTumbler />
    </G>
  );
}

function StyleMarks({ currentStyle }) {
  const { colors } = useTheme();
  return STYLES.map((style, index) => {
    const y = getSurfaceY(style.typicalYieldG);
    const isCurrent = style === currentStyle;
    const color = isCurrent ? colors.text : colors.textMuted;
    return (
      <G key={style.name}>
        <Path
          d={`M154 ${y}H186`}
          stroke={color}
          strokeWidth={isCurrent ? 2 : 1}
          strokeDasharray="3 3"
        />
        <Label x={190} y={y} anchor="start" size={14} color={color} isStrong={isCurrent}>
          {`${style.name}, 1:${index + 1}`}
        </Label>
      </G>
    );
  });
}

export default function DoseYieldTimeDiagram() {
  const [yieldG, setYieldG] = useState(36);
  const style = STYLES.findLast(({ minYieldG }) => yieldG >= minYieldG);
  const seconds = Math.round(mapRange(yieldG, [18, 36, 60], [19, 28, 38]));
  const ratio = formatField(createRecipe({ method: 'espresso', doseG: DOSE_G, yieldG }), 'ratio');

  return (
    <Diagram
      hint="Drag the yield"
      caption={{ title: `${style.name}, 1:${ratio}`, text: style.text }}
      note="Times and bars are illustrative, for one grind."
    >
      <Canvas
        height={270}
        description={`A shot pouring into a glass on a scale that reads ${yieldG} grams`}
      >
        <Shot yieldG={yieldG} />
        <DigitalScale x={CUP.x} y={CUP.y + 1} readings={[`${seconds} s`, `${yieldG} g`]} />
        <StyleMarks currentStyle={style} />
        <Label x={52} y={22} anchor="end" color="text" isStrong>{`${DOSE_G} g in`}</Label>
        <Meter
          x={18}
          y={246}
          width={122}
          label="Strength"
          fraction={mapRange(yieldG, [18, 36, 60], [0.95, 0.6, 0.3])}
        />
        <Meter
          x={160}
          y={246}
          width={122}
          label="Extraction"
          fraction={mapRange(yieldG, [18, 36, 60], [0.35, 0.7, 0.88])}
        />
      </Canvas>
      <ParameterSlider
        label="Yield"
        value={yieldG}
        valueText={`${yieldG} g`}
        min={YIELD_RANGE_G[0]}
        max={YIELD_RANGE_G[1]}
        onChange={setYieldG}
      />
    </Diagram>
  );
}
