import { useTheme } from '@/contexts/theme-context';

interface StackOptions {
  headerShown: false;
  contentStyle: { backgroundColor: string };
}

/** Screens draw their own headers, on the theme's background. */
export function useStackOptions(): StackOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
