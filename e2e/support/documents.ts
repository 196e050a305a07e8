import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { expect, getField, getText, openProject, openTab, pressButton } from './fixtures';

/** From dev/server/assistant_tools/sample_manuals.py. */
export const MANUAL_TITLE = 'Halden NX-400 Installation Guide';
const SAMPLE_MANUAL_COUNT = 4;

/** Opens the Documents tab of the "documents" scenario, and waits for the worker to index it. */
export async function openIndexedDocuments(page: Page): Promise<void> {
  await openProject(page);
  await openTab(page, 'Documents');
  await expect(getText(page, 'Searchable')).toHaveCount(SAMPLE_MANUAL_COUNT, { timeout: 70_000 });
}

export async function askQuestion(page: Page, question: string): Promise<void> {
  await getField(page, 'Question').fill(question);
  await pressButton(page, 'Send');
}

export async function buildPdf(text: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text, { x: 50, y: 700 });
  return Buffer.from(await pdf.save());
}

export async function uploadFiles(page: Page, files: Record<string, Buffer>): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Upload'),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, mimeType: 'application/pdf', buffer })),
  );
}
