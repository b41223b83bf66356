import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { FIXED_COLORS, RADIUS } from '../../constants/theme';
import { createEspressoLayers, Cup } from '../../diagrams/parts/Cup';
import { Dripper } from '../../diagrams/parts/Dripper';
import { FrenchPress } from '../../diagrams/parts/FrenchPress';
import { clamp } from '../../domain/numbers/clamp';

const THUMBNAIL_SIZE = 52;

/** Returns how full a vessel of `capacityG` is. It never looks empty or overflows. */
function getLevel(weightG, capacityG) {
  return clamp(weightG / capacityG, 0.08, 0.95);
}

// Each vessel stands in a square of 120 units.

function EspressoVessel({ yieldG }) {
  return (
    <Cup
      x={51}
      y={100}
      width={84}
      height={76}
      layers={createEspressoLayers(getLevel(yieldG, 64))}
    />
  );
}

function V60Vessel({ doseG, yieldG }) {
  const groundsLevel = Math.sqrt(getLevel(doseG, 100));
  return (
    <Dripper
      x={56}
      y={114}
      scale={0.61}
      serverLevel={getLevel(yieldG, 750)}
      groundsLevel={groundsLevel}
      isDripping
    />
  );
}

function FrenchPressVessel({ doseG, yieldG }) {
  const groundsLevel = 0.4 * getLevel(doseG, 80);
  return (
    <FrenchPress
      x={53}
      y={115}
      scale={0.57}
      liquidLevel={getLevel(yieldG, 800)}
      groundsLevel={groundsLevel}
    />
  );
}

const VESSEL_BY_METHOD = {
  espresso: EspressoVessel,
  v60: V60Vessel,
  frenchpress: FrenchPressVessel,
};

/** The brewer of `recipe`, filled to its dose and yield. */
export function RecipeDrawing({ recipe, size, isDimmed = false }) {
  const Vessel = VESSEL_BY_METHOD[recipe.method];
  return (
    <View aria-hidden style={isDimmed && styles.dimmed}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Vessel doseG={recipe.doseG} yieldG={recipe.yieldG} />
      </Svg>
    </View>
  );
}

export function RecipeThumbnail({ recipe }) {
  return (
    <View style={styles.thumbnail}>
      <RecipeDrawing recipe={recipe} size={THUMBNAIL_SIZE - 10} />
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.35 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
    backgroundColor: FIXED_COLORS.heroStart,
  },
});
