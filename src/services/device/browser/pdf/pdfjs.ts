import type * as Pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';

// Where scripts/expo.mts puts the worker, decoders, fonts and character maps.
const ASSETS = '/pdfjs';
// Safari draws nothing on a larger canvas.
const MOST_CANVAS_PIXELS = 4096 * 4096;
const A4_RATIO = 210 / 297;

/** Imported on first use, so that the app starts without it. */
function loadPdfjs(): Promise<typeof Pdfjs> {
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

/** Aborting the signal closes the document and its worker. */
export async function openPdf(
  content: Blob,
  password: string | undefined,
  signal: AbortSignal,
): Promise<Pdfjs.PDFDocumentProxy> {
  const [pdfjs, data] = await Promise.all([loadPdfjs(), content.arrayBuffer()]);
  signal.throwIfAborted();

  // The version is in the path because pdf.js refuses a worker cached from another release.
  const assets = `${ASSETS}/${pdfjs.version}`;
  pdfjs.GlobalWorkerOptions.workerSrc = `${assets}/pdf.worker.min.mjs`;
  const task = pdfjs.getDocument({
    data,
    password,
    isEvalSupported: false,
    cMapUrl: `${assets}/cmaps/`,
    iccUrl: `${assets}/iccs/`,
    standardFontDataUrl: `${assets}/standard_fonts/`,
    wasmUrl: `${assets}/wasm/`,
  });
  signal.addEventListener('abort', () => void task.destroy());
  return task.promise;
}

/** The page's picture, and its selectable text to lay over that, at a width in CSS pixels. */
export async function drawPage(page: Pdfjs.PDFPageProxy, width: number, signal: AbortSignal): Promise<HTMLElement[]> {
  const { TextLayer } = await loadPdfjs();
  signal.throwIfAborted();

  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const density = Math.min(devicePixelRatio, Math.sqrt(MOST_CANVAS_PIXELS / (viewport.width * viewport.height)));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width * density);
  canvas.height = Math.round(viewport.height * density);
  const picture = page.render({ canvas, viewport, transform: [density, 0, 0, density, 0, 0] });

  const container = document.createElement('div');
  container.className = 'pdf-text';
  container.style.setProperty('--total-scale-factor', String(viewport.scale * viewport.userUnit));
  const text = new TextLayer({ container, viewport, textContentSource: page.streamTextContent() });

  signal.addEventListener('abort', () => {
    picture.cancel();
    text.cancel();
  });
  await Promise.all([picture.promise, text.render()]);
  return [canvas, container];
}

/** Each page's width over its height, so that nothing shifts as pages are drawn. A damaged page holds an A4 place. */
export function measurePages(pdf: Pdfjs.PDFDocumentProxy): Promise<number[]> {
  const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
  return Promise.all(pages.map((page) => page.then(aspectRatioOf, () => A4_RATIO)));
}

function aspectRatioOf(page: Pdfjs.PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}

export function isPasswordError(error: unknown): boolean {
  return error instanceof Error && error.name === 'PasswordException';
}
