import { downloadName, type DocumentLink } from '@docketwell/domain';

// Windows keeps these for its devices.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;
// File systems take 255 bytes, and macOS stores an accent as a sign of its own.
const MAX_STEM_BYTES = 150;

function safeStem(stem: string): string {
  const safe = stem.replace(/^[.\s]+/, '').replace(DEVICE_NAME, '_$&');
  const { read } = new TextEncoder().encodeInto(safe, new Uint8Array(MAX_STEM_BYTES));
  return safe.slice(0, read) || 'document';
}

/** Each document's own name, changed only as far as it must be to unpack into one folder on any system. */
export function withEntryNames<Named extends Pick<DocumentLink, 'fileName' | 'mimeType'>>(
  documents: Named[],
): (Named & { entryName: string })[] {
  const taken = new Set<string>();
  return documents.map((document) => {
    const name = downloadName(document).normalize();
    const dot = name.lastIndexOf('.');
    const [stem, extension] = [safeStem(name.slice(0, dot)), name.slice(dot)];

    let entryName = stem + extension;
    for (let copy = 2; taken.has(entryName.toUpperCase()); copy += 1) entryName = `${stem} (${copy})${extension}`;
    taken.add(entryName.toUpperCase());
    return { ...document, entryName };
  });
}
