// A browser downloads what a phone would share.
export async function shareFile({ fileName, mimeType, chunks }, onWritten) {
  const parts = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk]));
  onWritten?.();
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export async function shareText(message) {
  await shareFile({ fileName: 'Outdoor Tracker.txt', mimeType: 'text/plain', chunks: [message] });
  return true;
}
