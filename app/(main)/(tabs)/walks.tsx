export { WalksScreen as default } from '@/components/walks/walks-screen';
