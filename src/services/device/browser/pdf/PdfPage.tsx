import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { drawPage } from './pdfjs';
import { useIsNearView } from './useIsNearView';

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  width: number;
  aspectRatio: number;
  isOpeningPage: boolean;
}

/** Holds a picture only while near the view, since a long scan would otherwise take gigabytes. */
export function PdfPage({ pdf, pageNumber, width, aspectRatio, isOpeningPage }: PdfPageProps): ReactElement {
  const sheetRef = useRef<HTMLDivElement>(null);
  const isNear = useIsNearView(sheetRef);

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    // Not `scrollIntoView`, which would also scroll the screen around the document.
    if (isOpeningPage) sheet?.parentElement?.scrollTo({ top: pageNumber === 1 ? 0 : sheet.offsetTop });
  }, [isOpeningPage, pageNumber]);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!sheet) return;
    if (!isNear) return sheet.replaceChildren();

    const stopper = new AbortController();
    const show = (...content: (Node | string)[]): void => {
      if (!stopper.signal.aborted) sheet.replaceChildren(...content);
    };
    pdf
      .getPage(pageNumber)
      .then((page) => drawPage(page, width, stopper.signal).finally(() => page.cleanup()))
      .then((layers) => show(...layers))
      .catch(() => show('This page cannot be shown here. Download the file to read it.'));

    return () => stopper.abort();
  }, [pdf, pageNumber, width, isNear]);

  return (
    <div
      ref={sheetRef}
      className="pdf-page"
      role="group"
      aria-label={`Page ${pageNumber} of ${pdf.numPages}`}
      style={{ width, height: Math.round(width / aspectRatio) }}
    />
  );
}
