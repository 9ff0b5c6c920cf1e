import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from '@/lib/theme';

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: Manrope_500Medium,
  [FONT_FAMILIES.semibold]: Manrope_600SemiBold,
  [FONT_FAMILIES.bold]: Manrope_700Bold,
  [FONT_FAMILIES.extrabold]: Manrope_800ExtraBold,
  ...Ionicons.font,
};
