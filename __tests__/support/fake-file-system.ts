// expo-file-system's folder access as its Android and iOS sources behave, faults included.
export const device = {
  os: 'android',
  provider: '',
  nodes: new Map(),
  isRevoked: false,
  pickerError: null,
  pickerStarts: [],
};

export function resetDevice(os, files, provider = 'com.android.externalstorage.documents') {
  const folders = Object.keys(files).flatMap((path) =>
    path
      .split('/')
      .slice(0, -1)
      .map((_, index, parts) => parts.slice(0, index + 1).join('/')),
  );
  const nodes = new Map([
    ...['Game', 'cache', ...folders].map((path) => [path, null]),
    ...Object.entries(files).map(([path, text]) => [path, Buffer.from(text)]),
  ]);
  Object.assign(device, { os, provider, nodes, isRevoked: false, pickerError: null, pickerStarts: [] });
}

export const deviceFiles = () =>
  Object.fromEntries([...device.nodes].filter(([, bytes]) => bytes).map(([path, bytes]) => [path, bytes.toString()]));

const pathsByUri = new Map();

function uriOf(path) {
  const id = device.provider.includes('externalstorage') ? `primary:${path}` : Buffer.from(path).toString('hex');
  const isPlain = device.os === 'ios' || path.startsWith('cache');
  const uri = isPlain
    ? `file:///${encodeURI(path)}`
    : `content://${device.provider}/tree/root/document/${encodeURIComponent(id)}`;
  pathsByUri.set(uri, path);
  return uri;
}

export const FileMode = { Truncate: 'wt' };
export const Paths = { cache: 'cache' };

export class File {
  constructor(uri) {
    this.uri = uri;
    this.path = pathsByUri.get(uri);
  }

  async bytes() {
    return device.nodes.get(this.path);
  }

  write(bytes) {
    device.nodes.set(this.path, Buffer.concat([bytes, device.nodes.get(this.path).subarray(bytes.length)]));
  }

  open(mode) {
    if (mode === FileMode.Truncate) device.nodes.set(this.path, Buffer.alloc(0));
    return { writeBytes: (bytes) => this.write(bytes), close: () => undefined };
  }
}

export class Directory {
  static async pickDirectoryAsync(startAt) {
    device.pickerStarts.push(startAt);
    if (device.pickerError) throw Object.assign(new Error('rejected'), { code: device.pickerError });
    return new Directory(`${uriOf('Game')}/`);
  }

  constructor(uri, name) {
    this.path = name ? `${uri}/${name}` : pathsByUri.get(uri.replace(/\/$/, ''));
    this.uri = `${uriOf(this.path)}/`;
  }

  get exists() {
    return !device.isRevoked && device.nodes.has(this.path);
  }

  get children() {
    return this.exists
      ? [...device.nodes.keys()].filter(
          (path) => path.slice(0, path.lastIndexOf('/')) === this.path && path.includes('/'),
        )
      : [];
  }

  list() {
    return this.children.map((path) => (device.nodes.get(path) ? new File(uriOf(path)) : new Directory(uriOf(path))));
  }

  info() {
    return { files: this.children.map((path) => path.split('/').pop()) };
  }

  create() {
    device.nodes.set(this.path, null);
  }

  delete() {
    for (const path of [...this.children, this.path]) device.nodes.delete(path);
  }

  createFile(name, type) {
    const wanted = `${this.path}/${name}${type === 'application/octet-stream' ? '' : '.txt'}`;
    const path = this.children.some((other) => other.toLowerCase() === wanted.toLowerCase()) ? `${wanted} (1)` : wanted;
    device.nodes.set(path, Buffer.alloc(0));
    return new File(uriOf(path));
  }
}
