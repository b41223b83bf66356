import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { CounterBackdrop } from '../../parts/CounterBackdrop';
import { getCupLevelY } from '../../parts/Cup';
import { Vapor } from '../../parts/Vapor';
import { Label } from '../../svg/Label';
import { Drink } from './Drink';

export const SERVED_DRINK_HEIGHT = 166;
const CUP = { x: 84, y: 151 };
const MAX_CUP_SIZE = { width: 140, height: 136 };
const MAX_SCALE = 1.4;
const LABEL_X = 204;
const LABEL_PITCH = 24;
const VAPOR_HEIGHT = 27;

function LayerCallouts({ drink: { cup, layers }, scale }) {
  const { colors } = useTheme();
  const middleY = CUP.y - cup.height * scale * 0.6;
  const markerX = CUP.x + cup.width * scale * 0.16;
  return layers.map((layer, index) => {
    const baseFraction = layers.slice(0, index).reduce((sum, { fraction }) => sum + fraction, 0);
    const markerY =
      CUP.y + scale * getCupLevelY({ ...cup, y: 0 }, baseFraction + layer.fraction / 2);
    const labelY = middleY - (index - (layers.length - 1) / 2) * LABEL_PITCH;
    return (
      <G key={layer.label}>
        <Path
          d={`M${markerX} ${markerY}H${LABEL_X - 20}L${LABEL_X - 5} ${labelY}`}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={0.8}
        />
        <Circle cx={markerX} cy={markerY} r={2.6} fill={MATERIALS.ink} stroke={MATERIALS.milk} />
        <Label x={LABEL_X} y={labelY} anchor="start" color="text" isStrong>
          {layer.label}
        </Label>
      </G>
    );
  });
}

/** `drink` on the counter, enlarged to fill the scene, with its layers labeled. */
export function ServedDrink({ drink }) {
  const { width, height } = drink.cup;
  const scale = Math.min(MAX_CUP_SIZE.width / width, MAX_CUP_SIZE.height / height, MAX_SCALE);
  const vaporOrigins = [-20, 0, 20].map((offsetX) => ({
    x: CUP.x + offsetX,
    y: CUP.y - height * scale - 8,
  }));
  return (
    <CounterBackdrop height={SERVED_DRINK_HEIGHT} counterY={CUP.y - 4}>
      {drink.hasIce ? null : <Vapor origins={vaporOrigins} height={VAPOR_HEIGHT} opacity={0.4} />}
      <Drink drink={drink} {...CUP} scale={scale} />
      <LayerCallouts drink={drink} scale={scale} />
    </CounterBackdrop>
  );
}
