import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MATERIALS } from '../../../constants/materials';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { createEspressoLayers, Cup } from '../../parts/Cup';
import { Label } from '../../svg/Label';
import { HeadProfile } from './HeadProfile';
import { SENSES } from './senses';

const COFFEE_LAYERS = createEspressoLayers(0.64);
const SIP_PATH =
  'M137 155C146 146 166 142 180 148C186 151 190 156 192 161C178 149 152 149 137 155Z';
const NOSE_CLIP_PATH = 'M126 110 92 122q-4 2-2 6t6 3l33-12q4-2 3-6t-6-3z';

const NOSE_OPTIONS = [
  { value: false, label: 'Nose open' },
  { value: true, label: 'Nose pinched' },
];

const SENSE_OPTIONS = SENSES.map(({ id, label }) => ({ value: id, label }));
const TARGETS = [
  { id: 'sniff', label: 'Nostrils', x: 134, y: 108, width: 72, height: 56 },
  { id: 'taste', label: 'Tongue', x: 154, y: 164, width: 72, height: 56 },
  { id: 'retronasal', label: 'Back of the throat', x: 216, y: 142, width: 52, height: 90 },
];

function Signal({ signal: { aromaPath, receptorPath, nervePath, perception, hasSip } }) {
  return (
    <G strokeLinecap="round">
      {hasSip ? <Path d={SIP_PATH} fill={MATERIALS.espresso} stroke={MATERIALS.crema} /> : null}
      {aromaPath ? (
        <G fill="none">
          <Path d={aromaPath} stroke={MATERIALS.crema} strokeOpacity={0.45} strokeWidth={9} />
          <Path d={aromaPath} stroke={MATERIALS.honey} strokeWidth={4.5} strokeDasharray="0.1 8" />
        </G>
      ) : null}
      {receptorPath ? (
        <G fill="none">
          <Path d={nervePath} stroke={MATERIALS.ink} strokeWidth={1.6} strokeDasharray="3 4" />
          <Path d={receptorPath} stroke={MATERIALS.honey} strokeWidth={5} />
        </G>
      ) : null}
      <Label x={210} y={60} size={15} color={MATERIALS.ink} isStrong>
        {perception}
      </Label>
    </G>
  );
}

export default function TasteAromaMouthfeelDiagram() {
  const [senseId, setSenseId] = useState('retronasal');
  const [isNosePinched, setIsNosePinched] = useState(false);
  const sense = SENSES.find(({ id }) => id === senseId);
  const signal = isNosePinched ? { ...sense.open, ...sense.pinched } : sense.open;

  return (
    <Diagram hint="Tap a path" caption={signal}>
      <SegmentedControl
        label="Sense"
        options={SENSE_OPTIONS}
        value={senseId}
        onChange={setSenseId}
      />
      <Canvas
        height={240}
        description="A head in section beside a cup, showing the nose, mouth and throat"
        overlay={<TapTargets targets={TARGETS} selectedId={senseId} onSelect={setSenseId} />}
      >
        <Cup x={48} y={236} width={78} height={52} layers={COFFEE_LAYERS} />
        <HeadProfile />
        <Signal signal={signal} />
        {isNosePinched ? (
          <G>
            <Path d={NOSE_CLIP_PATH} fill={MATERIALS.woodLight} stroke={MATERIALS.woodDark} />
            <Path d="M93 126.5 130 114M107 117l3 9" stroke={MATERIALS.woodDark} strokeWidth={1.5} />
          </G>
        ) : null}
      </Canvas>
      <SegmentedControl
        label="Nose"
        options={NOSE_OPTIONS}
        value={isNosePinched}
        onChange={setIsNosePinched}
      />
    </Diagram>
  );
}
