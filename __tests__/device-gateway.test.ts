import { PHONES } from './support/phone-files';
import { shareAsync } from 'expo-sharing';
import { createDeviceGateway } from '@/lib/files/device-gateway';
import { createJob } from '@/lib/files/job';
import { LinkedFolder } from '@/lib/files/linked-folder';
import { bytesAt, writeSafely } from '@/lib/files/safe-write';
import { device, deviceFiles, Directory, putFile, resetDevice } from './support/fake-file-system';

const GAME = { 'Game/story/Book Study.dialogue': 'A long old text', 'Game/Intro.dialogue': 'Old' };

describe.each(PHONES)('on %s', (_, os, provider) => {
  let gateway;
  let folder;
  const write = async (path, text) => writeSafely(folder, path, Buffer.from(text), await bytesAt(folder, path));

  beforeEach(async () => {
    resetDevice(os, GAME, provider);
    gateway = createDeviceGateway();
    folder = new LinkedFolder(gateway, await gateway.openFolder(await gateway.linkFolder()));
  });

  test('a shorter text leaves no tail, no name gains a suffix, and missing folders are made', async () => {
    for (const [path, text] of [
      ['story/Book Study.dialogue', 'Short'],
      ['intro.dialogue', 'New'],
      ['商店 #1%.dialogue', 'Once'],
      ['商店 #1%.dialogue', '2'],
      ['Story/act 2/a.dialogue', 'A'],
      ['story/act 2/b.dialogue', ''],
      ['Game [jam]/a [1].dialogue', 'Long'],
      ['Game [jam]/a [1].dialogue', 'B'],
    ]) {
      expect(await write(path, text)).toBe('written');
    }
    expect(deviceFiles()).toEqual({
      'Game/story/Book Study.dialogue': 'Short',
      'Game/Intro.dialogue': 'New',
      'Game/商店 #1%.dialogue': '2',
      'Game/story/act 2/a.dialogue': 'A',
      'Game/story/act 2/b.dialogue': '',
      'Game/Game [jam]/a [1].dialogue': 'B',
    });
  });

  test.each([0, 2])(
    'when every write fails after %i bytes, old files stay whole and no new one is left',
    async (limit) => {
      device.failAfter = () => limit;
      for (const path of ['story/Book Study.dialogue', 'Intro.dialogue', 'new.dialogue'])
        expect(await write(path, 'Newer')).toBe('untouched');
      expect(deviceFiles()).toEqual(GAME);
    },
  );

  test('a file that is not there reads as null', async () => {
    const read = (path) => bytesAt(folder, path);
    expect([await read('none/a.dialogue'), await read('story'), String(await read('Intro.dialogue'))]).toEqual([
      null,
      null,
      'Old',
    ]);
  });

  test('a walk and the reads after it list each folder once, and no hidden one', async () => {
    putFile('Game/.git/objects/a.dialogue', '');
    const { files } = await folder.walk(createJob({}, { tell: () => undefined }));
    for (const path of files) await bytesAt(folder, path);
    expect([files, device.listed]).toEqual([
      ['Intro.dialogue', 'story/Book Study.dialogue'],
      ['Game', 'Game/story'],
    ]);
  });

  test('a revoked folder is reported, not taken for an empty one', async () => {
    device.isRevoked = true;
    await expect(gateway.openFolder(folder.link)).rejects.toThrow('Folder access lost — link again.');
    await expect(bytesAt(folder, 'Intro.dialogue')).rejects.toThrow('Folder access lost');
  });

  test('after a relaunch only iOS opens the picker, at that folder, and only once', async () => {
    device.pickerStarts = [];
    const relaunched = createDeviceGateway();
    expect(await relaunched.openFolder(await relaunched.openFolder(folder.link))).toEqual(folder.link);
    expect(device.pickerStarts).toEqual(os === 'ios' ? [folder.link.uri] : []);
  });

  test('a picked file can be read, and cancelling gives nothing', async () => {
    expect(await gateway.pickImport()).toEqual([]);
    device.picks = [{ name: 'a.dialogue', bytes: Buffer.from('~ a') }];
    const [picked] = await gateway.pickImport();
    expect([picked.name, picked.size, String(await picked.bytes())]).toEqual(['a.dialogue', 3, '~ a']);
  });
});

test.each(['android', 'ios'])(
  'on %s, a file that has come since the listing is neither replaced nor doubled',
  async (os) => {
    resetDevice(os, GAME);
    const gateway = createDeviceGateway();
    const folder = new LinkedFolder(gateway, await gateway.linkFolder());
    const old = await bytesAt(folder, 'new.dialogue');
    putFile('Game/new.dialogue', 'Synced in');
    expect(await writeSafely(folder, 'new.dialogue', Buffer.from('Mine'), old)).toBe('untouched');
    expect(deviceFiles()).toEqual({ ...GAME, 'Game/new.dialogue': 'Synced in' });
  },
);

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s is a cancellation', async (code) => {
  resetDevice('android', {});
  device.pickerError = code;
  expect(await createDeviceGateway().linkFolder()).toBeNull();
});

test('a folder whose ids hold no names is refused before it is read, with the way to pick it', async () => {
  resetDevice('android', GAME, 'org.example.cloud');
  const gateway = createDeviceGateway();
  const linkedEarlier = await Directory.pickDirectoryAsync();
  await expect(gateway.linkFolder()).rejects.toThrow("starting from the phone's own storage");
  await expect(gateway.openFolder(linkedEarlier)).rejects.toThrow("starting from the phone's own storage");
  expect(device.listed).toEqual([]);
});

test('a file that is only in the cloud is listed under its name, and is never read, replaced or removed', async () => {
  const files = { 'Game/.a.dialogue.icloud': 'plist', 'Game/b.dialogue': 'B', 'Game/.b.dialogue.icloud': 'plist' };
  resetDevice('ios', files);
  const gateway = createDeviceGateway();
  const link = await gateway.linkFolder();
  const folder = new LinkedFolder(gateway, link);
  expect((await gateway.listFolder(link.uri, '')).map(({ name }) => name)).toEqual(['a.dialogue', 'b.dialogue']);
  expect(String(await bytesAt(folder, 'b.dialogue'))).toBe('B');
  await expect(bytesAt(folder, 'a.dialogue')).rejects.toThrow('not been downloaded');
  await expect(folder.write('a.dialogue', Buffer.from('Mine'))).rejects.toThrow('not been downloaded');
  await expect(folder.remove('a.dialogue')).rejects.toThrow('not been downloaded');
  expect(deviceFiles()).toEqual(files);
});

test.each(PHONES)('on %s the folder shows under its own name', async (_, os, provider) => {
  resetDevice(os, {}, provider);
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
