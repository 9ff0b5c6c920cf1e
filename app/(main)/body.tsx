export { BodyScreen as default } from '@/components/body/body-screen';
