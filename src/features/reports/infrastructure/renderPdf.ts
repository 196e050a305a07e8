import { PDFDocument } from 'pdf-lib';

import { PAGE_HEIGHT, PAGE_WIDTH, TOP_MARGIN } from '../domain/blocks';
import { Paginator } from '../domain/Paginator';
import type { ReportDocument } from '../domain/reportDocument';
import { layOutCover, layOutPageFrame, layOutSection } from '../domain/sectionLayout';
import type { FontName } from '../domain/textStyles';
import { Typesetter } from '../domain/Typesetter';
import { addBookmarks } from './addBookmarks';
import { type PhotoImage, PageWriter, type ReportFonts } from './PageWriter';
import { ReportFont } from './ReportFont';

const CONTENT_TOP = PAGE_HEIGHT - TOP_MARGIN;

export interface RenderOptions {
  readFont(fontName: FontName): Promise<Uint8Array>;
  /** Returns null if the photo is not available on this device. */
  readPhoto(photoId: string): Promise<PhotoImage | null>;
  /** Receives a number from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface RenderedPdf {
  bytes: Uint8Array;
  pageCount: number;
}

export async function renderPdf(
  document: ReportDocument,
  options: RenderOptions,
): Promise<RenderedPdf> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${document.title}: ${document.subtitle}`);
  pdf.setAuthor('Ringout');
  pdf.setCreator('Ringout');
  const embedFont = async (fontName: FontName) =>
    ReportFont.embed(pdf, await options.readFont(fontName));
  const fonts: ReportFonts = {
    'Inter-Regular': await embedFont('Inter-Regular'),
    'Inter-SemiBold': await embedFont('Inter-SemiBold'),
    'JetBrainsMono-Medium': await embedFont('JetBrainsMono-Medium'),
  };
  const typesetter = new Typesetter((text, fontName) => fonts[fontName].measureText(text));
  const { pages, sectionStarts } = await paginateDocument(typesetter, document);

  for (const [pageIndex, blocks] of pages.entries()) {
    const writer = new PageWriter(pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]), fonts, options.readPhoto);
    for (const { y, block } of blocks) {
      await writer.drawBlock(block, CONTENT_TOP - y);
    }
    const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
    await writer.drawBlock(layOutPageFrame(typesetter, document, pageLabel), PAGE_HEIGHT);
    options.onProgress((pageIndex + 1) / pages.length);
    await yieldToEventLoop();
  }
  addBookmarks(pdf, [
    { title: 'Summary and contents', pageIndex: 0, top: PAGE_HEIGHT },
    ...sectionStarts.map(({ title, pageIndex, y }) => ({ title, pageIndex, top: CONTENT_TOP - y })),
  ]);
  return { bytes: await pdf.save(), pageCount: pages.length };
}

async function paginateDocument(typesetter: Typesetter, document: ReportDocument) {
  const body = new Paginator(typesetter);
  for (const section of document.sections) {
    body.addSection(section.title, layOutSection(typesetter, section));
    await yieldToEventLoop();
  }

  function paginateCover(coverPageCount: number) {
    const cover = new Paginator(typesetter);
    const pageNumbers = body.sectionStarts.map(start => coverPageCount + start.pageIndex + 1);
    cover.addSection('Contents', layOutCover(typesetter, document, pageNumbers));
    return cover.pages;
  }

  // The table of contents needs its own length, which does not depend on the page numbers in it.
  const coverPageCount = paginateCover(0).length;
  return {
    pages: [...paginateCover(coverPageCount), ...body.pages],
    sectionStarts: body.sectionStarts.map(start => ({
      ...start,
      pageIndex: coverPageCount + start.pageIndex,
    })),
  };
}

/** Rendering shares the JavaScript thread with the screen, which must keep handling touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise<void>(resolve => setTimeout(resolve, 0));
}
