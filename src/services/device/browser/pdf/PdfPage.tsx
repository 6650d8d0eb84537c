import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { aspectRatioOf, drawPage } from './pdfjs';
import { useIsNearView } from './useIsNearView';

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  width: number;
  /** The shape to hold until this page's own is known. */
  firstPageRatio: number;
}

/** Holds a picture only while near the view, since a long scan would otherwise take gigabytes. */
export function PdfPage({ pdf, pageNumber, width, firstPageRatio }: PdfPageProps): ReactElement {
  const sheetRef = useRef<HTMLDivElement>(null);
  const isNear = useIsNearView(sheetRef);
  const [aspectRatio, setAspectRatio] = useState(firstPageRatio);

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
      .then(async (page) => {
        setAspectRatio(aspectRatioOf(page));
        show(...(await drawPage(page, width, stopper.signal).finally(() => page.cleanup())));
      })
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
