import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createDeviceGateway } from '@/lib/files/device-gateway';
import { device, deviceFiles, resetDevice } from './support/fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({
  Platform: {
    get OS() {
      return jest.requireActual('./support/fake-file-system').device.os;
    },
  },
}));

const GAME = { 'Game/story/Book Study.dialogue': 'A long old text', 'Game/Intro.dialogue': 'Old' };

describe.each([
  ['Android storage', 'android', undefined],
  ['an Android cloud provider', 'android', 'org.example.cloud'],
  ['iOS', 'ios', undefined],
])('on %s', (_, os, provider) => {
  let gateway;
  let link;

  beforeEach(async () => {
    resetDevice(os, GAME, provider);
    gateway = createDeviceGateway();
    link = await gateway.openFolder(await gateway.linkFolder());
  });

  test('a shorter text leaves no tail, and no name gains a suffix', async () => {
    for (const [path, text] of [
      ['story/Book Study.dialogue', 'Short'],
      ['intro.dialogue', 'New'],
      ['商店.dialogue', 'Once'],
      ['商店.dialogue', '2'],
    ]) {
      await gateway.writeToFolder(link.uri, path, text);
    }
    expect(deviceFiles()).toEqual({
      'Game/story/Book Study.dialogue': 'Short',
      'Game/Intro.dialogue': 'New',
      'Game/商店.dialogue': '2',
    });
  });

  test('a file that is not there reads as null', async () => {
    const read = (path) => gateway.readFromFolder(link.uri, path);
    expect([await read('none/a.dialogue'), await read('story'), String(await read('Intro.dialogue'))]).toEqual([
      null,
      null,
      'Old',
    ]);
  });

  test('a revoked folder is reported, not taken for an empty one', async () => {
    device.isRevoked = true;
    await expect(gateway.openFolder(link)).rejects.toThrow('Folder access lost — link again.');
    await expect(gateway.readFromFolder(link.uri, 'Intro.dialogue')).rejects.toThrow('Folder access lost');
  });

  test('after a relaunch only iOS opens the picker, at that folder, and only once', async () => {
    device.pickerStarts = [];
    const relaunched = createDeviceGateway();
    expect(await relaunched.openFolder(await relaunched.openFolder(link))).toEqual(link);
    expect(device.pickerStarts).toEqual(os === 'ios' ? [link.uri] : []);
  });
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s is a cancellation', async (code) => {
  resetDevice('android', {});
  device.pickerError = code;
  expect(await createDeviceGateway().linkFolder()).toBeNull();
});

test('the folder shows under its own name', async () => {
  resetDevice('android', {});
  expect((await createDeviceGateway().linkFolder()).name).toBe('Game');
});

test('sharing hands over a fresh file:// copy', async () => {
  resetDevice('android', {});
  const gateway = createDeviceGateway();
  await gateway.shareFile('a b.dialogue', 'A longer text');
  await gateway.shareFile('a b.dialogue', 'Short');
  expect(deviceFiles()).toEqual({ 'cache/shared/a b.dialogue': 'Short' });
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/a%20b.dialogue', expect.anything());
});

test('the picker takes any type, and cancelling gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceGateway().pickImport()).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*', multiple: true }));
});
