import type { IconName } from '@/components/ui/icon';
import type { CreationFailure } from '@/lib/plans/plan-creator';

interface CreationMessage {
  tone: 'warning' | 'error';
  icon?: IconName;
  title: string;
  message: string;
}

export const OFFLINE_MESSAGE: CreationMessage = {
  tone: 'warning',
  icon: 'cloud-offline',
  title: 'You’re offline',
  message: 'Connect to the internet to create a plan.',
};

const FAILURE_CAUSES: Record<Exclude<CreationFailure, 'offline'>, string> = {
  'invalid-reply': 'Your coach sent an incomplete plan.',
  'error-status': 'Something went wrong on our side.',
  'no-reply': 'Your coach didn’t answer.',
  'rate-limited': 'Your coach has had too many requests, so give it a while.',
  locked: 'You need Premium or a plan credit.',
  storage: 'Your phone may be out of space.',
};

export function describeCreationFailure(failure: CreationFailure): CreationMessage {
  if (failure === 'offline') return OFFLINE_MESSAGE;
  return {
    tone: 'error',
    title: "Couldn't create a plan. Try again",
    message: `${FAILURE_CAUSES[failure]} No credit was used.`,
  };
}
