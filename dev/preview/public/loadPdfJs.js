// Metro cannot bundle PDF.js, which uses import.meta, so the browser imports it. Its files are
// downloaded at startup so that a PDF opens offline, and are parsed only on first use.
{
  const downloadScript = async fileName => {
    const response = await fetch(`/pdfjs/legacy/build/${fileName}`);
    return URL.createObjectURL(await response.blob());
  };
  const scriptUrls = Promise.all(['pdf.min.mjs', 'pdf.worker.min.mjs'].map(downloadScript));
  // A reload aborts the downloads. loadPdfJs reports the failure if a PDF is opened.
  scriptUrls.catch(() => undefined);

  globalThis.loadPdfJs = async () => {
    const [libraryUrl, workerUrl] = await scriptUrls;
    const pdfJs = await import(libraryUrl);
    pdfJs.GlobalWorkerOptions.workerSrc = workerUrl;
    return pdfJs;
  };
}
