import './support/phone-files';
import { createDeviceGateway } from '@/lib/files/device-gateway';
import { services } from '@/store/services';
import { device, deviceFiles, putFile, resetDevice } from './support/fake-file-system';
import { held, saveAll, told, type, updateFromFolder } from './support/round-trip';
import { installServices, openAsProject } from './support/services';

const WHY = 'It has not been downloaded from the cloud. Download it in the Files app, and try again.';

beforeEach(async () => {
  await installServices();
  resetDevice('ios', { 'Game/a.dialogue': 'A', 'Game/b.dialogue': 'B' });
  services.gateway = createDeviceGateway();
  await openAsProject('folder');
  device.nodes.delete('Game/a.dialogue');
  putFile('Game/.a.dialogue.icloud', 'plist');
});

test('an update names a file that is only in the cloud, and takes it for neither gone nor moved', async () => {
  putFile('Game/copy/a.dialogue', 'A');
  const lines = told(await updateFromFolder());
  expect(lines.filter((line) => line.includes(' a.dialogue'))).toEqual([`refused a.dialogue: ${WHY}`]);
  expect(await held()).toEqual({ 'a.dialogue': 'A', 'b.dialogue': 'B', 'copy/a.dialogue': 'A' });
});

test('a save leaves it, says why, and saves the rest', async () => {
  type('a.dialogue', 'A2');
  type('b.dialogue', 'B2');
  const lines = told(await saveAll({ writes: async (writes) => writes }));
  expect(lines).toEqual([`failed a.dialogue: ${WHY}`, 'written b.dialogue']);
  expect(deviceFiles()).toEqual({ 'Game/.a.dialogue.icloud': 'plist', 'Game/b.dialogue': 'B2' });
});
