import { useState } from 'react';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { ALTITUDE_ZONES } from './altitudeZones';
import { Hillside } from './Hillside';
import { ORIGINS } from './origins';
import { WorldMap } from './WorldMap';

const VIEWS = [
  { value: 'map', label: 'Origins' },
  { value: 'hillside', label: 'Altitude' },
];

export default function GrowingRegionsDiagram() {
  const [view, setView] = useState('map');
  const [originId, setOriginId] = useState('ethiopia');
  const [altitudeM, setAltitudeM] = useState(1500);
  const origin = ORIGINS.find(({ id }) => id === originId);
  const isMap = view === 'map';

  return (
    <Diagram
      hint={isMap ? 'Tap an origin' : 'Drag up the mountain'}
      caption={isMap ? origin : getStage(ALTITUDE_ZONES, altitudeM)}
      note={
        isMap
          ? 'Flavors and months are typical, and vary by farm.'
          : 'An illustrative mountain near the equator.'
      }
    >
      {isMap ? (
        <WorldMap selectedOrigin={origin} onSelect={setOriginId} />
      ) : (
        <Hillside altitudeM={altitudeM} onChange={setAltitudeM} />
      )}
      <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
    </Diagram>
  );
}
