/** Enough of a document to draw its chip and open it. */
export interface DocumentLink {
  id: string;
  title: string;
  fileName: string;
  mimeType: string;
}
