import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ReadyView } from './sections/ready-view';
import { RecordingView } from './sections/recording-view';
import { leaveWalkScreen, useWalkScreen } from './use-walk-screen';

export function WalkScreen(): ReactElement | null {
  const { type, hasEnded } = useWalkScreen();
  if (hasEnded) return null;
  if (type === null) return <ReadyView onClose={leaveWalkScreen} />;
  if (type === 'session') return <Redirect href="/session" />;
  return <RecordingView type={type} onMinimize={leaveWalkScreen} />;
}
