import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { FIXED_COLORS } from '../constants/theme';
import { Photo } from './Photo';

const SCRIM_COLORS = [FIXED_COLORS.scrimClear, FIXED_COLORS.scrim, FIXED_COLORS.scrimDense];
const SCRIM_LOCATIONS = [0.05, 0.55, 1];

/** Fills its parent with a photograph that darkens toward the bottom, where text sits. */
export function PhotoBackdrop({ photoId }) {
  return (
    <>
      <Photo photoId={photoId} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
