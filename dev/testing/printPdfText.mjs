/** Reads a PDF from standard input, and prints its page texts and bookmark titles as JSON. */
import process from 'node:process';
import { buffer } from 'node:stream/consumers';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 })
  .promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  pages.push(
    items
      .map(item => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
  );
}
const bookmarks = (await pdf.getOutline())?.map(item => item.title) ?? [];
process.stdout.write(JSON.stringify({ pages, bookmarks }));
