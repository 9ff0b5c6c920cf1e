import { Platform } from 'react-native';

export const HEALTH_STORE_NAME = Platform.OS === 'android' ? 'Health Connect' : 'Apple Health';
