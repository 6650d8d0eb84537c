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

export function titleFromFileName(fileName: string): string {
  return fileName.replace(KNOWN_EXTENSION, '').trim().slice(0, 200) || fileName;
}

/** Other apps go by the extension, so a name that hides the real type gets the right one added. */
export function downloadName({ fileName, mimeType }: Pick<DocumentLink, 'fileName' | 'mimeType'>): string {
  const extensions = EXTENSIONS[mimeType] ?? [];
  const fits = extensions.some((extension) => fileName.toLowerCase().endsWith(`.${extension}`));
  return fits ? fileName : `${fileName}.${extensions[0]}`;
}
