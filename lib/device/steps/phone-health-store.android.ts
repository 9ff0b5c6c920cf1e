export { createHealthConnectStore as createPhoneHealthStore } from './health-connect-store';
