import { useState } from 'react';
import { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { Magnifier } from '../../parts/Magnifier';
import { Label } from '../../svg/Label';
import { ROAST_SAMPLES } from './roastSamples';
import { SampleBean, SampleSection } from './SampleBean';

const COLUMN_X = [54, 144, 236];
const ROTATIONS = [18, -24, 30, -14, 26, -30];

const TARGETS = ROAST_SAMPLES.map((sample, index) => ({
  id: sample.id,
  label: sample.label,
  x: COLUMN_X[index % COLUMN_X.length],
  y: 188 + Math.floor(index / COLUMN_X.length) * 80,
  width: 86,
  height: 80,
}));

function CloseUp({ x, label, children }) {
  return (
    <G>
      <Magnifier x={x} y={62} radius={58}>
        {children}
      </Magnifier>
      <Label x={x} y={134}>
        {label}
      </Label>
    </G>
  );
}

export default function RoastDefectsDiagram() {
  const [sampleId, setSampleId] = useState('sound');
  const [diagnosedIds, setDiagnosedIds] = useState(['sound']);
  const selectedSample = ROAST_SAMPLES.find(({ id }) => id === sampleId);

  function handleSelect(id) {
    setSampleId(id);
    setDiagnosedIds([...new Set([...diagnosedIds, id])]);
  }

  return (
    <Diagram hint="Guess the fault, then tap" caption={selectedSample}>
      <Canvas
        height={314}
        description="Six roasted beans on white paper, with one magnified whole and cut in half"
        overlay={<TapTargets targets={TARGETS} selectedId={sampleId} onSelect={handleSelect} />}
      >
        <CloseUp x={80} label="Outside">
          <SampleBean sample={selectedSample} size={94} rotation={24} />
        </CloseUp>
        <CloseUp x={220} label="Cut in half">
          <SampleSection sample={selectedSample} />
        </CloseUp>
        <Rect
          x={1}
          y={146}
          width={298}
          height={166}
          rx={14}
          fill={MATERIALS.porcelainShade}
          stroke={MATERIALS.porcelainEdge}
        />
        {ROAST_SAMPLES.map((sample, index) => {
          const { x, y } = TARGETS[index];
          const isSelected = sample === selectedSample;
          return (
            <G key={sample.id}>
              {isSelected ? <Circle cx={x} cy={y - 8} r={29} fill={MATERIALS.honey} /> : null}
              <Ellipse cx={x + 2} cy={y + 11} rx={16} ry={5} fill={MATERIALS.shadow} />
              <SampleBean sample={sample} x={x} y={y - 8} size={46} rotation={ROTATIONS[index]} />
              <Label x={x} y={y + 30} color={MATERIALS.ink} isStrong={isSelected}>
                {diagnosedIds.includes(sample.id) ? sample.title : '?'}
              </Label>
            </G>
          );
        })}
      </Canvas>
    </Diagram>
  );
}
