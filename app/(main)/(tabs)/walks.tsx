export { WalkHistoryScreen as default } from '@/components/walk-history/walk-history-screen';
