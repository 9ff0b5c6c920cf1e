import type { IconName } from '@/components/ui/icon';
import type { ColorToken } from '@/lib/theme';

export interface PolicySection {
  title: string;
  icon: IconName;
  color: ColorToken;
  paragraphs: string[];
}

export const POLICY_SECTIONS: PolicySection[] = [
  {
    title: 'What stays on your phone',
    icon: 'phone-portrait',
    color: 'steps',
    paragraphs: [
      'Your steps, walks, routes, water, weight, height, age and sex are stored only in Paceful on this phone. They are never sold, used for ads or sent to us.',
    ],
  },
  {
    title: 'Motion and health data',
    icon: 'heart',
    color: 'calories',
    paragraphs: [
      'With your permission, Paceful reads your step count from the motion sensor and from Apple Health or Health Connect. It uses it for your totals, goals, reminders and widget, also while the app is closed.',
      "It reads no other health data and writes none. You can withdraw access at any time in your phone's settings.",
    ],
  },
  {
    title: 'Location',
    icon: 'location',
    color: 'distance',
    paragraphs: [
      'Paceful uses your location only during a walk with the map on, including while the screen is locked.',
      'While a Google map is on screen, Google receives requests for map tiles. They reveal the area you are looking at and your IP address, but not your route.',
    ],
  },
  {
    title: 'Walking plans',
    icon: 'calendar',
    color: 'activeMinutes',
    paragraphs: [
      "When you ask for a plan, Paceful's server receives your goal, your level, and your last plan's week number, themes and share of days done. It also sees a random install ID and your IP address.",
      'The server remembers how far that ID has progressed. An AI service writes the themes and coaching cues, and never receives the ID.',
    ],
  },
  {
    title: 'Backups and exports',
    icon: 'archive',
    color: 'water',
    paragraphs: [
      "Your history is left out of iCloud and Google cloud backups. Android's direct transfer to a new phone includes it.",
      'A backup or export is made only when you ask, and goes only where you send it. These files have no password.',
    ],
  },
  {
    title: 'Erasing your data',
    icon: 'trash',
    color: 'weight',
    paragraphs: [
      'Paceful keeps your data until you delete it. “Erase all data” in Settings removes it from the app, along with the install ID. Your purchases stay.',
      'Files you saved elsewhere, and the steps in Apple Health or Health Connect, are not affected.',
    ],
  },
];
