import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean, getRoastColor } from '../../parts/Bean';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

const CHAR_COLOR = '#170d09';
const SECTION_PATH =
  'M-44 22C-54 18-50-8-34-22-16-38 16-38 34-22 50-8 54 18 44 22 30 27 8 26 0 22-8 26-30 27-44 22z';
const FOLD_PATH = 'M0 22C2 10-2 2-12 0-26-2-24-16-10-17 4-18 18-14 24-4';
const PORES_PATH = createCirclesPath(
  createScatter(46, 3).map(({ x, y, size }) => ({
    x: x * 68 - 34,
    y: y * 38 - 19,
    radius: 0.5 + size * 0.8,
  }))
);

const CHAR_PATHS = {
  scorched:
    'M-20-20q7-9 15-5 8-6 13 2 11-1 10 10 9 6 3 14 4 10-6 13-1 10-11 7-7 6-12-3-11 1-10-9-9-6-3-13-5-9 1-16z',
  tipped:
    'M-17-44Q0-56 17-44 14-35 6-37 0-31-7-37-14-35-17-44zM-15 46Q0 54 15 46 12 37 5 39 0 34-6 40-12 38-15 46z',
};
const WRINKLES_PATH =
  'M-26-20q7 1 10 7M-31 0q8-2 14 4M-25 22q6-4 12 0M13-26q5 6 12 6M15-4q7 4 15 0M16 18q5 5 11 3';

/** The outside of the roast `sample`, centered on (`x`, `y`). */
export const SampleBean = memo(function SampleBean({ sample, size, ...placement }) {
  const isUnderdeveloped = sample.id === 'underdeveloped';
  const charPath = CHAR_PATHS[sample.id];
  return (
    <Bean {...placement} size={isUnderdeveloped ? size * 0.88 : size} roast={sample.roast}>
      {charPath ? (
        <Path
          d={charPath}
          fill={CHAR_COLOR}
          fillOpacity={0.82}
          stroke={CHAR_COLOR}
          strokeOpacity={0.3}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      ) : null}
      {isUnderdeveloped ? (
        <Path
          d={WRINKLES_PATH}
          fill="none"
          stroke={MATERIALS.grounds}
          strokeOpacity={0.6}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      ) : null}
    </Bean>
  );
});

/** The roast `sample` cut across its middle, centered on the origin with its flat face down. */
export function SampleSection({ sample }) {
  const { roast, coreRoast } = sample;
  return (
    <G transform="translate(0 3)">
      <Shaded
        d={SECTION_PATH}
        direction="radial"
        colors={[coreRoast, coreRoast, (coreRoast + roast) / 2, roast].map(getRoastColor)}
        stroke={getRoastColor(roast + 0.08)}
        strokeWidth={2.5}
      />
      <Path d={PORES_PATH} fill={MATERIALS.espresso} fillOpacity={coreRoast * 0.7} />
      <Path
        d={FOLD_PATH}
        fill="none"
        stroke={MATERIALS.espresso}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d={FOLD_PATH} fill="none" stroke={MATERIALS.cremaLight} strokeLinecap="round" />
      {sample.id === 'scorched' ? (
        <Path
          d="M-40 22q14 4 30 1M11 23q14 3 28-1"
          fill="none"
          stroke={CHAR_COLOR}
          strokeWidth={7}
          strokeLinecap="round"
        />
      ) : null}
    </G>
  );
}
