/** Makes the folder picker give a real directory handle, in the browser's private file system. */
export async function offerFolder(app, files = {}, path = 'game') {
  await app.page.evaluate(async (picked) => {
    let directory = await navigator.storage.getDirectory();
    window.gameFolder = await directory.getDirectoryHandle('game', { create: true });
    for (const segment of picked.split('/')) directory = await directory.getDirectoryHandle(segment, { create: true });
    window.showDirectoryPicker = async () => directory;
  }, path);
  await writeFolder(app, files);
}

export async function linkFolder(app, files, path) {
  await offerFolder(app, files, path);
  await app.tab('Export');
  await app.tap('Link folder');
  await app.page.getByText('None linked').waitFor({ state: 'hidden' });
}

export async function importFolder(app, files) {
  await offerFolder(app, files);
  await app.tap('Import', 'Game folder');
}

/** Paths start at `game`, whichever folder is picked. A null deletes its file. */
export function writeFolder(app, files) {
  return app.page.evaluate(async (entries) => {
    for (const [path, text] of entries) {
      const segments = path.split('/');
      let directory = window.gameFolder;
      for (const segment of segments.slice(0, -1))
        directory = await directory.getDirectoryHandle(segment, { create: true });
      if (text === null) {
        await directory.removeEntry(segments.at(-1));
        continue;
      }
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
    await walk(window.gameFolder, '');
    return files;
  });
}

export function revokeFolder(app) {
  return app.page.evaluate(async () => {
    (await window.showDirectoryPicker()).queryPermission = async () => 'denied';
  });
}
