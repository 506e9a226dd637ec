// Import this first: it puts the stand-in file system under the phone's gateway.
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-document-picker', () => jest.requireActual('./fake-file-system'));
jest.mock('react-native', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

export const PHONES = [
  ['Android storage', 'android', undefined],
  ['an Android cloud provider', 'android', 'org.example.cloud'],
  ['iOS', 'ios', undefined],
];
