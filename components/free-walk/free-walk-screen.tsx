import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveWalkScreen } from '@/components/active-walk/use-active-walk-screen';
import { navigateBack } from '@/components/ui/stack-header';

import { ReadyView } from './sections/ready-view';
import { RecordingView } from './sections/recording-view';

/** Leaving the screen, by its button or Android's back button, minimizes an active walk. */
export function FreeWalkScreen(): ReactElement | null {
  const { type, hasEnded } = useActiveWalkScreen();
  if (hasEnded) return null;
  if (type === null) return <ReadyView onClose={navigateBack} />;
  if (type === 'session') return <Redirect href="/session" />;
  return <RecordingView type={type} onMinimize={navigateBack} />;
}
