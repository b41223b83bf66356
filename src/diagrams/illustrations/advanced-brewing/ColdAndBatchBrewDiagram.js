import { useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { formatCount } from '../../../domain/text/formatCount';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Cup } from '../../parts/Cup';
import { IceCubes } from '../../parts/IceCubes';
import { Label } from '../../svg/Label';
import { ColdBrewJar, getColdBrewColors } from './ColdBrewJar';

const MAX_HOURS = 30;
const START_HOUR_OF_DAY = 16;
const HOURS_PER_DAY = 24;
const NIGHT_SKY_COLOR = '#2c3557';
const GLASS_X = 228;

const STAGES = [
  {
    start: 0,
    title: 'Just started',
    taste: 'Watery',
    text: 'The grounds float, and color seeps down from them. Stir so that none stay dry, then label and chill the jar.',
  },
  {
    start: 3,
    title: 'Too early',
    taste: 'Thin and sour',
    text: 'Cold water works slowly. The grounds are soaking through and sinking, but the brew is still thin.',
  },
  {
    start: 8,
    title: 'Nearly there',
    taste: 'Light',
    text: 'Much of the caffeine is already out. Sweetness and body are still building.',
  },
  {
    start: 12,
    title: 'Ready to strain',
    taste: 'Smooth, sweet',
    text: 'From 12 to 18 hours it is round and mellow. Filter it, keep it cold and dilute it half and half.',
  },
  {
    start: 19,
    title: 'Little left to gain',
    taste: 'Heavy',
    text: 'Extraction has almost leveled off. More hours add weight rather than sweetness.',
  },
  {
    start: 25,
    title: 'Steeped too long',
    taste: 'Woody',
    text: 'After a day on the grounds it turns dull and woody, and it is hardly any stronger.',
  },
];

/** The sky at `hourOfDay`, as a round badge with the sun or the moon. */
function TimeOfDay({ hourOfDay }) {
  const { colors } = useTheme();
  const isDaytime = hourOfDay >= 6 && hourOfDay < 20;
  return (
    <G transform="translate(190 30)">
      <Circle
        r={21}
        fill={isDaytime ? MATERIALS.waterDark : NIGHT_SKY_COLOR}
        stroke={colors.border}
      />
      {isDaytime ? (
        <G>
          <Circle r={7.5} fill={MATERIALS.honey} />
          <Circle
            r={13}
            fill="none"
            stroke={MATERIALS.honey}
            strokeWidth={4}
            strokeDasharray={[1.8, 8.4]}
          />
        </G>
      ) : (
        <Path d="M2-12A12 12 0 1 0 11 5 10 10 0 0 1 2-12z" fill={MATERIALS.foam} />
      )}
      <Label x={29} y={0} anchor="start" size={17} isStrong color="text">
        {`${hourOfDay % 12 || 12} ${hourOfDay < 12 ? 'am' : 'pm'}`}
      </Label>
    </G>
  );
}

export default function ColdAndBatchBrewDiagram() {
  const [hours, setHours] = useState(2);
  const stage = getStage(STAGES, hours);

  return (
    <Diagram
      hint="Drag the hours"
      caption={stage}
      note="An illustrative steep: coarse coffee at 1:8, in the fridge."
    >
      <Canvas height={224} description="A jar of steeping cold brew beside a glass of it over ice">
        <ColdBrewJar x={80} y={206} hours={hours} />
        <TimeOfDay hourOfDay={(START_HOUR_OF_DAY + hours) % HOURS_PER_DAY} />
        <Cup
          x={GLASS_X}
          y={190}
          width={78}
          height={112}
          isTumbler
          layers={[{ colors: getColdBrewColors(hours), fraction: 0.86 }]}
        >
          <IceCubes surfaceY={-98} />
        </Cup>
        <Label x={GLASS_X} y={208} isStrong color="text">
          {stage.taste}
        </Label>
      </Canvas>
      <ParameterSlider
        label="Steep time"
        value={hours}
        valueText={formatCount(hours, 'hour')}
        min={0}
        max={MAX_HOURS}
        onChange={setHours}
      />
    </Diagram>
  );
}
