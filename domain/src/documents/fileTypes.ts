import type { DocumentLink } from './records';

export const PDF = 'application/pdf';
export const DOC = 'application/msword';
export const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const EXTENSIONS: Record<string, readonly string[]> = {
  [PDF]: ['pdf'],
  'image/jpeg': ['jpg', 'jpeg', 'jfif'],
  'image/png': ['png'],
  'image/webp': ['webp'],
  'image/gif': ['gif'],
  'image/heic': ['heic', 'heif'],
  'image/tiff': ['tif', 'tiff'],
  [DOC]: ['doc'],
  [DOCX]: ['docx'],
};

export const DOCUMENT_MIME_TYPES: readonly string[] = Object.keys(EXTENSIONS);

const KNOWN_EXTENSION = new RegExp(`\\.(${Object.values(EXTENSIONS).flat().join('|')})$`, 'i');
const HALF_A_SIGN = /[\ud800-\udbff]$/;
// What Windows refuses in a name, and the direction marks that can disguise an extension.
const UNSAFE_IN_NAME = /[<>:"/\\|?*\0-\x1f\x7f\u202a-\u202e\u2066-\u2069]/g;

export function titleFromFileName(fileName: string): string {
  return fileName.replace(KNOWN_EXTENSION, '').trim().slice(0, 200).replace(HALF_A_SIGN, '') || fileName;
}

/** Other apps go by the extension, so a name that hides the real type gets the right one added. */
export function downloadName({ fileName, mimeType }: Pick<DocumentLink, 'fileName' | 'mimeType'>): string {
  const extensions = EXTENSIONS[mimeType] ?? [];
  const fits = extensions.some((extension) => fileName.toLowerCase().endsWith(`.${extension}`));
  return (fits ? fileName : `${fileName}.${extensions[0]}`).replace(UNSAFE_IN_NAME, '_');
}
