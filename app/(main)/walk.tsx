export { WalkScreen as default } from '@/components/walk/walk-screen';
