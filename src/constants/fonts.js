import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONTS } from './theme';

export const TEXT_FONT_ASSETS = {
  [FONTS.serif]: PlayfairDisplay_700Bold,
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
};

export const FONT_ASSETS = { ...TEXT_FONT_ASSETS, ...Ionicons.font };
