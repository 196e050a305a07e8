import { type PDFDocument, PDFHexString, PDFName } from 'pdf-lib';

export interface Bookmark {
  title: string;
  pageIndex: number;
  /** In PDF coordinates, whose origin is the bottom left corner of the page. */
  top: number;
}

/** pdf-lib has no outline API, so this writes the dictionaries of ISO 32000-1, 12.3.3. */
export function addBookmarks(pdf: PDFDocument, bookmarks: Bookmark[]): void {
  const { context } = pdf;
  const rootReference = context.nextRef();
  const items = bookmarks.map(bookmark => ({ ...bookmark, reference: context.nextRef() }));
  items.forEach(({ title, pageIndex, top, reference }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: rootReference,
      Prev: items[index - 1]?.reference,
      Next: items[index + 1]?.reference,
      Dest: [pdf.getPage(pageIndex).ref, 'XYZ', null, top, null],
    });
    context.assign(reference, item);
  });
  const root = context.obj({
    Type: 'Outlines',
    First: items[0]?.reference,
    Last: items[items.length - 1]?.reference,
    Count: items.length,
  });
  context.assign(rootReference, root);
  pdf.catalog.set(PDFName.of('Outlines'), rootReference);
}
