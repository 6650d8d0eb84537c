import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PdfViewProps } from '../../../../types/device';
import { contentOf } from '../browserFile';
import { isPasswordError, measurePages, openPdf } from './pdfjs';
import { PdfPage } from './PdfPage';
import './pdf.css';

const WIDEST_PAGE = 900;
const GUTTER = 16;

interface OpenedPdf {
  pdf: PDFDocumentProxy;
  aspectRatios: number[];
}

export function PdfView({ file, page = 1, password, onLocked, onUnreadable }: PdfViewProps): ReactElement {
  const [opened, setOpened] = useState<OpenedPdf | null>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const onFailure = useEffectEvent((error: unknown) => (isPasswordError(error) ? onLocked() : onUnreadable()));

  useEffect(() => {
    const closer = new AbortController();
    openPdf(contentOf(file), password, closer.signal)
      .then(async (pdf) => {
        const aspectRatios = await measurePages(pdf);
        if (!closer.signal.aborted) setOpened({ pdf, aspectRatios });
      })
      .catch((error: unknown) => {
        if (!closer.signal.aborted) onFailure(error);
      });

    return () => {
      closer.abort();
      setOpened(null);
    };
  }, [file, password]);

  function fitPages(viewWidth: number): void {
    // A screen under another one measures zero, and must keep its place in the document.
    if (viewWidth > 2 * GUTTER) setPageWidth(Math.min(WIDEST_PAGE, viewWidth - 2 * GUTTER));
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => fitPages(nativeEvent.layout.width)}>
      {opened && pageWidth > 0 ? (
        <div className="pdf-pages" role="region" aria-label={`Pages of ${file.name}`} tabIndex={0}>
          {opened.aspectRatios.map((aspectRatio, index) => (
            <PdfPage
              key={index}
              pdf={opened.pdf}
              pageNumber={index + 1}
              width={pageWidth}
              aspectRatio={aspectRatio}
              isOpeningPage={index + 1 === page}
            />
          ))}
        </div>
      ) : (
        <ActivityIndicator style={styles.fill} size="large" color="gray" aria-label="Opening the document" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
