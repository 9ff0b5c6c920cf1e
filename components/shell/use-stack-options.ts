import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';

interface StackOptions {
  headerShown: false;
  animation: 'default' | 'fade';
  contentStyle: { backgroundColor: string };
}

/** Screens draw their own headers, on the theme's background. Reduced motion cross-fades them. */
export function useStackOptions(): StackOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
