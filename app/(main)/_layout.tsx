export { MainNavigator as default } from '@/components/shell/main-navigator';

// A screen opened from a link or a notification gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
