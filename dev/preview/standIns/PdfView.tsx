import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { PdfViewProps } from '@/shared/platform/pdf';

/** Defined by public/loadPdfJs.js. */
declare function loadPdfJs(): Promise<typeof PdfJs>;

const MAX_PAGE_WIDTH = 900;
const PIXEL_RATIO = 2;

async function openPdf(uri: string, password: string | undefined): Promise<PdfJs.PDFDocumentProxy> {
  const pdfJs = await loadPdfJs();
  return pdfJs.getDocument({
    url: uri,
    password,
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
  }).promise;
}

/** Returns a canvas with the page drawn on it. Its label is the page's text, which tests read. */
async function renderPage(
  pdf: PdfJs.PDFDocumentProxy,
  pageNumber: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const canvasWidth = PIXEL_RATIO * Math.min(window.innerWidth, MAX_PAGE_WIDTH);
  const viewport = page.getViewport({ scale: canvasWidth / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
  });
  canvas.style.cssText = `display: block; width: 100%; max-width: ${MAX_PAGE_WIDTH}px; margin: auto`;
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.ariaLabel = items.map(item => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}

/** Shows one page at a time, where the native view scrolls through all of them. */
export function PdfView({
  uri,
  initialPage,
  password,
  onLoad,
  onPageChange,
  onFailure,
  ref,
}: PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const [requestedPage, setRequestedPage] = useState(initialPage);
  useImperativeHandle(ref, () => ({ showPage: setRequestedPage }), []);

  const reportFailure = useEffectEvent((error: Error) =>
    onFailure(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable'),
  );
  const showCanvas = useEffectEvent(
    (canvas: HTMLCanvasElement, page: number, pageCount: number) => {
      container.current?.replaceChildren(canvas);
      container.current?.scrollTo(0, 0);
      onLoad(pageCount);
      onPageChange(page);
    },
  );

  useEffect(() => {
    const opening = openPdf(uri, password);
    opening.then(setPdf, reportFailure);
    return () =>
      void opening.then(
        openedPdf => openedPdf.destroy(),
        () => undefined,
      );
  }, [uri, password]);

  useEffect(() => {
    let isCurrent = true;
    if (pdf) {
      const page = Math.min(requestedPage, pdf.numPages);
      renderPage(pdf, page).then(
        canvas => isCurrent && showCanvas(canvas, page, pdf.numPages),
        error => isCurrent && reportFailure(error),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [pdf, requestedPage]);

  return <div ref={container} style={{ position: 'absolute', inset: 0, overflow: 'auto' }} />;
}
