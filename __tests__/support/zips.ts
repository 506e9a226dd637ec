import JSZip from 'jszip';

export function zipOf(files, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [path, data] of Object.entries(files)) zip.file(path, data, { createFolders: false });
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export async function unzip(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  return Object.fromEntries(
    await Promise.all(Object.values(zip.files).map(async (entry) => [entry.name, await entry.async('string')])),
  );
}
