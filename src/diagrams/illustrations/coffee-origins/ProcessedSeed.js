import { Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean, ROAST } from '../../parts/Bean';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Shaded } from '../../svg/Shaded';

const WRINKLES_PATH = 'M22-52q10 4 12 14M42-28q-1 10 6 16M49 2q-6 10-3 20M36 36q-10 4-13 14';

/** Draws `children`, the right half of a layer, on both sides. The halves part as `amount` nears 0. */
function SplitLayer({ amount, children }) {
  if (amount === 0) return null;
  const separation = (1 - amount) * 20;
  return [1, -1].map((side) => (
    <G
      key={side}
      opacity={Math.min(amount * 2, 1)}
      transform={`scale(${side} 1) translate(${separation - 0.2} ${separation / 2}) rotate(${separation / 2})`}
    >
      {children}
    </G>
  ));
}

function createHalfEllipsePath(radiusX, radiusY) {
  return `M0 ${-radiusY}a${radiusX} ${radiusY} 0 0 1 0 ${2 * radiusY}z`;
}

/** A seed inside its remaining layers, cut open and centered on the origin. */
export function ProcessedSeed({ fruit, mucilage, parchment, dryness }) {
  const mapDryness = (outputs) => mapRange(dryness, [0, 1], outputs);
  const getColor = (colors) => mapColor(dryness, [0, 1], colors);
  const skinRadiusX = mapDryness([62, 53]);
  const skinRadiusY = mapDryness([72, 64]);
  const mucilageThickness = mucilage * mapDryness([9, 5]);

  return (
    <G>
      <Path
        d={`M0 ${2 - skinRadiusY}q0-9 7-13`}
        fill="none"
        stroke={MATERIALS.wood}
        strokeOpacity={mapRange(fruit, [0.8, 1], [0, 1])}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <SplitLayer amount={fruit}>
        <Shaded
          d={createHalfEllipsePath(skinRadiusX, skinRadiusY)}
          colors={[
            getColor([MATERIALS.cherryLight, '#74383a']),
            getColor([MATERIALS.cherry, '#4a2024']),
          ]}
        />
        <Path
          d={createHalfEllipsePath(skinRadiusX - 7, skinRadiusY - 7)}
          fill={getColor(['#f29a6c', '#8a4632'])}
        />
        <Path
          d={WRINKLES_PATH}
          fill="none"
          stroke={MATERIALS.espresso}
          strokeOpacity={dryness * 0.7}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </SplitLayer>
      {mucilage > 0 ? (
        <Shaded
          as={Ellipse}
          rx={36 + mucilageThickness}
          ry={47 + mucilageThickness}
          opacity={parchment}
          colors={[getColor(['#fbdc85', '#d08a3a']), getColor(['#eeb845', '#a05620'])]}
        />
      ) : null}
      <SplitLayer amount={parchment}>
        <Shaded d={createHalfEllipsePath(36, 47)} colors={['#f8efd0', '#dcc588']} />
      </SplitLayer>
      <Bean
        size={mapDryness([82, 76])}
        roast={ROAST.green}
        color={getColor([MATERIALS.greenBeanLight, MATERIALS.greenBean])}
      />
    </G>
  );
}
