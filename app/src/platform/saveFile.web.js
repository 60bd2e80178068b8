const DOWNLOAD_START_MS = 60_000;

export async function saveFile(name, content, mimeType = 'text/csv') {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
