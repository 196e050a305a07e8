// Metro cannot bundle PDF.js, which uses import.meta, so the browser imports it on first use.
globalThis.loadPdfJs = () => import('/pdfjs/legacy/build/pdf.mjs');
