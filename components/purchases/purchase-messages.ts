import type { IconName } from '@/components/ui/icon';
import type { PurchaseOutcome } from '@/lib/purchases/purchase-manager';

interface PurchaseMessage {
  tone: 'info' | 'warning' | 'error';
  icon?: IconName;
  title: string;
  message: string;
}

export type PurchaseProblem = Exclude<PurchaseOutcome, 'granted'>;

export const PURCHASE_MESSAGES: Record<PurchaseProblem, PurchaseMessage> = {
  offline: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'You’re offline',
    message: 'New plans, videos and purchases need an internet connection.',
  },
  unavailable: {
    tone: 'info',
    title: 'Purchases aren’t available',
    message: 'This version of Paceful can’t sell or restore plans or Premium.',
  },
  cancelled: {
    tone: 'info',
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  refused: {
    tone: 'error',
    title: 'The store declined this',
    message: 'You haven’t been charged. Check your store account and try again.',
  },
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    message: 'Your purchase will be added as soon as the payment is approved.',
  },
  failed: {
    tone: 'error',
    title: 'Couldn’t reach the store',
    message: 'Please try again in a moment.',
  },
  'video-skipped': {
    tone: 'info',
    title: 'The video ended early',
    message: 'Watch it to the end to earn a plan credit.',
  },
  'video-failed': {
    tone: 'error',
    title: 'Couldn’t play a video',
    message: 'Please try again in a moment.',
  },
  'nothing-to-restore': {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'We found no active purchases for this store account.',
  },
  unsaved: {
    tone: 'error',
    title: 'Couldn’t save that',
    message: 'Nothing is lost. Free up some space on your phone, then tap Restore purchases.',
  },
};
