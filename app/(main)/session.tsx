export { SessionScreen as default } from '@/components/session/session-screen';
