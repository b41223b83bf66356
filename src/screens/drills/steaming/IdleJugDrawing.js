import { G } from 'react-native-svg';

import { Drawing } from '../../../components/drawings/Drawing';
import { Jug } from '../../../diagrams/parts/Jug';
import { SteamWand } from '../../../diagrams/parts/SteamWand';

/** A jug of milk with the steam off. */
export function IdleJugDrawing() {
  return (
    <Drawing>
      <G transform="translate(75 134) scale(0.6)">
        <Jug isCutaway foamDepth={0.12} />
        <SteamWand transform="translate(-12 -56) rotate(-12)" length={130} />
      </G>
    </Drawing>
  );
}
