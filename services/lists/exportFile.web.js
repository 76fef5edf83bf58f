// Safari reads the object URL some time after the click.
const REVOKE_DELAY_MS = 60_000;

export async function exportFile({ fileName, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
