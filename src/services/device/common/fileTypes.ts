const TYPE_BY_EXTENSION = new Map([
  ['.pdf', 'application/pdf'],
  ['.jpg', 'image/jpeg'],
  ['.jpeg', 'image/jpeg'],
  ['.png', 'image/png'],
  ['.webp', 'image/webp'],
  ['.gif', 'image/gif'],
  ['.heic', 'image/heic'],
  ['.tif', 'image/tiff'],
  ['.tiff', 'image/tiff'],
  ['.doc', 'application/msword'],
  ['.docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['.csv', 'text/csv'],
  ['.xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
]);

/** The name comes first: Windows declares a CSV to be an Excel workbook, and often gives HEIC and DOC no type. */
export function mimeTypeOf(name: string, declared: string | undefined): string {
  const extension = name.slice(name.lastIndexOf('.')).toLowerCase();
  return TYPE_BY_EXTENSION.get(extension) ?? (declared || 'application/octet-stream');
}

export function extensionsOf(mimeTypes: readonly string[]): string[] {
  return [...TYPE_BY_EXTENSION].filter(([, type]) => mimeTypes.includes(type)).map(([extension]) => extension);
}
