// expo-file-system and expo-document-picker as their Android and iOS sources behave, faults included. Android is
// Android 10 or later, in Expo Go.
export const ANDROID_STORAGE = 'com.android.externalstorage.documents';
export const DOWNLOADS = 'com.android.providers.downloads.documents';

/** What comes before the path in a provider's ids. Any other's ids hold no path. */
const ID_PREFIXES = { [ANDROID_STORAGE]: 'primary:', [DOWNLOADS]: 'raw:/storage/emulated/0/Download/' };

export const device = {};

/** `files` maps paths to text. */
export function resetDevice(os, files, provider = ANDROID_STORAGE) {
  Object.assign(device, {
    os,
    provider,
    /** Bytes by path. A folder's are null. */
    nodes: new Map([
      ['Game', null],
      ['cache', null],
    ]),
    isRevoked: false,
    /** What the next pickers give. */
    folder: 'Game',
    picks: [],
    pickerError: null,
    pickerStarts: [],
    listed: [],
    /** Gives how many bytes a write gets to the disk before it fails, if it is to. */
    failAfter: () => undefined,
  });
  for (const [path, text] of Object.entries(files)) putFile(path, text);
}

const parentOf = (path) => path.slice(0, Math.max(0, path.lastIndexOf('/')));
const nameOf = (path) => path.split('/').pop();

export function putFile(path, data) {
  for (let folder = parentOf(path); folder; folder = parentOf(folder)) device.nodes.set(folder, null);
  device.nodes.set(path, Buffer.from(data));
}

export const deviceFiles = () =>
  Object.fromEntries([...device.nodes].filter(([, bytes]) => bytes).map(([path, bytes]) => [path, bytes.toString()]));

const isPlain = (path) => device.os === 'ios' || /^(host-)?cache/.test(path);

function uriOf(path) {
  if (isPlain(path)) return `file:///${path.split('/').map(encodeURIComponent).join('/')}`;
  const prefix = ID_PREFIXES[device.provider];
  const id = prefix ? prefix + path : `msd:${Buffer.from(path).toString('hex')}`;
  return `content://${device.provider}/tree/root/document/${encodeURIComponent(id)}`;
}

function pathOf(uri) {
  const bare = uri.replace(/\/$/, '');
  // iOS 17 encodes the whole of a URL that has a raw bracket, its "%" signs included.
  if (device.os === 'ios' && /[[\]]/.test(bare)) return bare.slice('file:///'.length);
  if (bare.startsWith('file:///')) return decodeURIComponent(bare.slice('file:///'.length));
  const id = decodeURIComponent(nameOf(bare));
  const prefix = ID_PREFIXES[device.provider];
  return prefix ? id.slice(prefix.length) : Buffer.from(id.slice('msd:'.length), 'hex').toString();
}

/** How `Paths` encodes what it joins or takes apart. */
const joinable = (path) => path.replace(/[%? #]/g, encodeURIComponent);

const childrenOf = (folder) => [...device.nodes.keys()].filter((path) => parentOf(path) === folder);

export const FileMode = { Truncate: 'wt' };
export const Paths = { cache: { uri: 'file:///cache/' } };

class Entry {
  constructor(base, name) {
    this.path = pathOf(name ? base.uri + joinable(name) : (base.uri ?? base));
  }

  get node() {
    // Expo Go lets a project use its own part of the cache only.
    return device.isRevoked || this.path.startsWith('host-cache') ? undefined : device.nodes.get(this.path);
  }

  delete() {
    if (!this.exists) throw new Error('It does not exist.');
    for (const path of [...childrenOf(this.path), this.path]) device.nodes.delete(path);
  }
}

export class File extends Entry {
  uri = uriOf(this.path);
  name = nameOf(this.path);

  get parentDirectory() {
    return new Directory(`file:///${joinable(parentOf(this.path))}`);
  }

  get exists() {
    return Boolean(this.node);
  }

  get size() {
    return this.node?.length ?? null;
  }

  async bytes() {
    if (!this.exists) throw new Error("Missing 'READ' permission for accessing the file.");
    return this.node;
  }

  /** A content URI is opened with "w", which does not truncate. A plain file is emptied first. */
  write(bytes) {
    const hasPlace = isPlain(this.path) ? device.nodes.has(parentOf(this.path)) : this.exists;
    if (device.isRevoked || !hasPlace) throw new Error('It cannot be opened.');
    const limit = device.failAfter(this.path);
    const written = bytes.subarray(0, limit);
    const tail = isPlain(this.path) ? [] : [this.node.subarray(written.length)];
    device.nodes.set(this.path, Buffer.concat([written, ...tail]));
    if (limit !== undefined) throw new Error('No space left on device');
  }

  /** `forContentURI` keeps no hold of its ParcelFileDescriptor, so the collector may close it at any time. */
  open(mode) {
    if (mode === FileMode.Truncate) device.nodes.set(this.path, Buffer.alloc(0));
    const writeBytes = (bytes) => {
      if (!isPlain(this.path)) throw new Error('Bad file descriptor');
      this.write(bytes);
    };
    return { writeBytes, close: () => undefined };
  }

  moveSync(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('It already exists.');
    device.nodes.set(destination.path, this.node);
    device.nodes.delete(this.path);
    Object.assign(this, destination);
  }
}

export class Directory extends Entry {
  uri = `${uriOf(this.path)}/`;

  static async pickDirectoryAsync(startAt) {
    device.pickerStarts.push(startAt);
    if (device.pickerError) throw Object.assign(new Error('rejected'), { code: device.pickerError });
    return new Directory(uriOf(device.folder));
  }

  get exists() {
    return this.node === null;
  }

  list() {
    device.listed.push(this.path);
    const children = this.exists ? childrenOf(this.path) : [];
    return children.map((path) => new (device.nodes.get(path) ? File : Directory)(uriOf(path)));
  }

  create() {
    device.nodes.set(this.path, null);
  }

  createChild(name, node) {
    const isTaken = childrenOf(this.path).some((other) => nameOf(other).toLowerCase() === name.toLowerCase());
    if (isTaken && isPlain(this.path)) throw new Error('It already exists.');
    const path = `${this.path}/${name}${isTaken ? ' (1)' : ''}`;
    device.nodes.set(path, node);
    return uriOf(path);
  }

  createFile(name, type) {
    const suffix = type === 'application/octet-stream' || isPlain(this.path) ? '' : '.txt';
    return new File(this.createChild(name + suffix, Buffer.alloc(0)));
  }

  createDirectory(name) {
    return new Directory(this.createChild(name, null));
  }
}

/** Of `expo-file-system/legacy`, which serves Android's own storage only. */
export const StorageAccessFramework = {
  async readDirectoryAsync(uri) {
    const directory = new Directory(uri);
    if (!uri.startsWith(`content://${ANDROID_STORAGE}`) || !directory.exists) throw new Error("It isn't readable.");
    return directory.list().map(({ path }) => uriOf(path));
  },
};

/** On Android the copy goes to `context.cacheDir`, which in Expo Go is the host's cache and not the project's. */
export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (device.picks.length === 0) return { canceled: true, assets: null };
  const assets = device.picks.map(({ name, bytes }) => {
    const folder = device.os === 'android' && copyToCacheDirectory ? 'host-cache' : 'Downloads';
    putFile(`${folder}/${name}`, bytes);
    return { name, size: bytes.length, uri: uriOf(`${folder}/${name}`) };
  });
  return { canceled: false, assets };
}

export const Platform = {
  get OS() {
    return device.os;
  },
};
