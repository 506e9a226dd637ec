/** Links a real directory handle, in the browser's private file system, since a test cannot drive the system's picker. */
export async function linkFolder(app, files = {}) {
  await app.page.evaluate(async () => {
    const game = await (await navigator.storage.getDirectory()).getDirectoryHandle('game', { create: true });
    window.showDirectoryPicker = async () => game;
  });
  await writeFolder(app, files);
  await app.tab('Export');
  await app.tap('Link folder');
  await app.page.getByText('None linked').waitFor({ state: 'hidden' });
}

export function writeFolder(app, files) {
  return app.page.evaluate(async (entries) => {
    for (const [path, text] of entries) {
      const segments = path.split('/');
      let directory = await window.showDirectoryPicker();
      for (const segment of segments.slice(0, -1))
        directory = await directory.getDirectoryHandle(segment, { create: true });
      const stream = await (await directory.getFileHandle(segments.at(-1), { create: true })).createWritable();
      await stream.write(text);
      await stream.close();
    }
  }, Object.entries(files));
}

export function readFolder(app) {
  return app.page.evaluate(async () => {
    const files = {};
    const walk = async (directory, prefix) => {
      for await (const [name, entry] of directory.entries()) {
        if (entry.kind === 'directory') await walk(entry, `${prefix}${name}/`);
        else files[prefix + name] = await (await entry.getFile()).text();
      }
    };
    await walk(await window.showDirectoryPicker(), '');
    return files;
  });
}

export function revokeFolder(app) {
  return app.page.evaluate(async () => {
    (await window.showDirectoryPicker()).queryPermission = async () => 'denied';
  });
}
