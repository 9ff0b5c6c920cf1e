import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// expo-router's test library replaces Reanimated with this mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
