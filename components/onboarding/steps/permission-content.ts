import type { ComponentType } from 'react';

import { HEALTH_STORE_NAME } from '@/components/profile/health-store-name';
import type { IconName } from '@/components/ui/icon';
import type { PermissionKind } from '@/lib/permissions/permission-tracker';
import type { ColorToken } from '@/lib/theme';

import { HealthIllustration } from '../illustrations/health-illustration';
import { MotionIllustration } from '../illustrations/motion-illustration';
import { NotificationsIllustration } from '../illustrations/notifications-illustration';

interface PermissionContent {
  Illustration: ComponentType;
  color: ColorToken;
  title: string;
  message: string;
  benefits: { icon: IconName; text: string }[];
  requestLabel: string;
  unavailableMessage: string;
}

export const PERMISSION_CONTENT: Record<PermissionKind, PermissionContent> = {
  motion: {
    Illustration: MotionIllustration,
    color: 'steps',
    title: 'Count every step',
    message: 'Paceful counts your steps with your phone’s motion sensor.',
    benefits: [
      { icon: 'footsteps', text: 'Counts while the app is closed' },
      { icon: 'battery-full', text: 'Easy on your battery' },
      { icon: 'lock-closed', text: 'Your steps stay on this phone' },
    ],
    requestLabel: 'Allow motion access',
    unavailableMessage: 'This phone has no step sensor. Your steps can still come from a watch.',
  },
  health: {
    Illustration: HealthIllustration,
    color: 'distance',
    title: 'Add your watch’s steps',
    message: `Connect ${HEALTH_STORE_NAME} to include the steps you take without your phone.`,
    benefits: [
      { icon: 'calendar', text: 'Brings in your last 30 days' },
      { icon: 'git-merge', text: 'Never counts a step twice' },
      { icon: 'lock-closed', text: 'Reads your steps and nothing else' },
    ],
    requestLabel: `Connect ${HEALTH_STORE_NAME}`,
    unavailableMessage: `${HEALTH_STORE_NAME} isn’t available on this phone. Paceful works without it.`,
  },
  notification: {
    Illustration: NotificationsIllustration,
    color: 'water',
    title: 'Get a gentle nudge',
    message: 'Paceful can remind you to walk, drink water and weigh in.',
    benefits: [
      { icon: 'walk', text: 'Starts with one nudge a day' },
      { icon: 'checkmark-circle', text: 'Quiet once your goal is met' },
      { icon: 'options', text: 'Change it any time' },
    ],
    requestLabel: 'Allow notifications',
    unavailableMessage: 'Notifications aren’t available on this phone.',
  },
};
