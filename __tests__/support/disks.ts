import { PHONES } from './phone-files';
import { createDeviceGateway } from '@/lib/files/device-gateway';
import { MemoryGateway } from '@/lib/files/memory-gateway';
import { device, deviceFiles, putFile, resetDevice } from './fake-file-system';
import { disk, fillDisk, pickFolder } from './round-trip';
import { pick } from './services';

/** How many bytes of a failing write reach the disk. */
const LANDED = 3;

function memoryDisk() {
  const gateway = new MemoryGateway();
  const write = gateway.writeToFolder.bind(gateway);
  let failures = 0;
  gateway.writeToFolder = async (uri, path, bytes) => {
    if (failures-- <= 0) return write(uri, path, bytes);
    await write(uri, path, bytes.subarray(0, LANDED));
    throw new Error('No space left on device');
  };
  return {
    launch: () => gateway,
    files: disk,
    put: (path, text) => fillDisk({ [path]: text }),
    remove: (path) => gateway.disk.delete(path),
    pickFolder,
    pick,
    failWrites: (count) => (failures = count),
  };
}

function phoneDisk(os, provider) {
  resetDevice(os, {}, provider);
  return {
    launch: createDeviceGateway,
    files: () => Object.fromEntries(Object.entries(deviceFiles()).filter(([path]) => !path.startsWith('Downloads/'))),
    put: putFile,
    remove: (path) => device.nodes.delete(path),
    pickFolder: (path) => (device.folder = path),
    pick: (files) => (device.picks = Object.entries(files).map(([name, data]) => ({ name, bytes: Buffer.from(data) }))),
    failWrites: (count) => (device.failAfter = () => (count-- > 0 ? LANDED : undefined)),
  };
}

/** Each gateway on its own disk, with the same handles on it. Import this first, as it mocks the phone's modules. */
export const DISKS = [
  ['the in-memory gateway', memoryDisk],
  ...PHONES.map(([name, os, provider]) => [name, () => phoneDisk(os, provider)]),
];
