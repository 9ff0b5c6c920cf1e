export { FreeWalkScreen as default } from '@/components/free-walk/free-walk-screen';
