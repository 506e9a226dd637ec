// Import this first: it puts the stand-in file system under the phone's gateway.
import { DOWNLOADS } from './fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-document-picker', () => jest.requireActual('./fake-file-system'));
jest.mock('react-native', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

export const PHONES = [
  ['Android storage', 'android', undefined],
  ["Android's Downloads", 'android', DOWNLOADS],
  ['iOS', 'ios', undefined],
];
