// Safari asks before it downloads, and needs the address until it has its answer.
const ADDRESS_LIFE_MS = 60_000;

export async function shareFile({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}
