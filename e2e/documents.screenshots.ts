import type { Page } from '@playwright/test';

import { askQuestion, MANUAL_TITLE, openIndexedDocuments, uploadFiles } from './support/documents';
import {
  expect,
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  takeScreenshot,
  test,
} from './support/fixtures';

function closeDocument(page: Page): Promise<void> {
  return pressButton(page, /^(Close document|Back)$/);
}

test('documents and assistant', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('documents')).lead);
  await openIndexedDocuments(page);
  await pressButton(page, `Save ${MANUAL_TITLE} offline`);
  await expect(getText(page, 'Saved offline')).toBeVisible();
  await takeScreenshot(page, 'documents');
  await pressButton(page, `Edit ${MANUAL_TITLE}`);
  await takeScreenshot(page, 'documents-edit');
  await pressButton(page, 'Close');
  await getField(page, 'Search titles and text').fill('trunk');
  await expect(getText(page, 'Page 4')).toBeVisible();
  await takeScreenshot(page, 'documents-search');
  await getField(page, 'Search titles and text').fill('boiler');
  await expect(getText(page, 'No matches')).toBeVisible();
  await takeScreenshot(page, 'documents-no-match');

  await openTab(page, 'Assistant');
  await takeScreenshot(page, 'assistant-empty');
  for (const question of [
    'NX-400 default IP address',
    'how do I wipe the NX-400',
    'What is the supply voltage?',
  ]) {
    await askQuestion(page, question);
    await expect(getText(page, 'Searching the documents…')).toBeHidden();
  }
  await expect(getText(page, '24 VAC ±20%, 50/60 Hz, Class 2')).toBeVisible();
  await takeScreenshot(page, 'assistant');
  await pressButton(page, `${MANUAL_TITLE}, page 3`);
  await expect(getText(page, 'Page 3 of 5')).toBeVisible();
  await takeScreenshot(page, 'assistant-citation');
  await closeDocument(page);
  await setOffline(page, true);
  await expect(getText(page, 'Assistant needs a connection')).toBeVisible();
  await takeScreenshot(page, 'assistant-offline');

  await pressButton(page, 'Search documents');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Open Controls Specification/);
  await takeScreenshot(page, 'documents-offline');
  await closeDocument(page);
  await pressButton(page, /^Sync status/);
  await getText(page, 'Remove all downloads').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'documents-settings');
});

test('documents that are missing or cannot be indexed', async ({ openDevice }) => {
  const emptyPage = await openDevice((await seedScenario('empty')).lead);
  await openProject(emptyPage);
  await openTab(emptyPage, 'Documents');
  await uploadFiles(emptyPage, { 'Notes.pdf': Buffer.from('not a PDF') });
  await expect(getText(emptyPage, 'Not uploaded')).toBeVisible();
  await takeScreenshot(emptyPage, 'documents-empty');
  await openTab(emptyPage, 'Assistant');
  await takeScreenshot(emptyPage, 'assistant-no-documents');
  await askQuestion(emptyPage, 'What is the fuse rating?');
  await expect(getText(emptyPage, 'Not found in project documents')).toBeVisible();
  await emptyPage.route('**/api/assistant', route =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await askQuestion(emptyPage, 'Which breaker feeds the panel?');
  await expect(emptyPage.getByRole('alert')).toBeVisible();
  await takeScreenshot(emptyPage, 'assistant-error');

  const page = await openDevice((await seedScenario('unindexable-documents')).technician);
  await openProject(page);
  await openTab(page, 'Documents');
  await expect(getText(page, 'Not searchable')).toHaveCount(3, { timeout: 70_000 });
  await takeScreenshot(page, 'documents-failed');
  await pressButton(page, 'Open Locked price list');
  await expect(page.getByLabel('Password')).toBeVisible();
  await takeScreenshot(page, 'documents-password');
});

test('documents and assistant with long names', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('long-names')).lead);
  await openIndexedDocuments(page);
  await takeScreenshot(page, 'documents-long');
  await openTab(page, 'Assistant');
  await askQuestion(page, 'What is the supply voltage?');
  await expect(getText(page, '24 VAC ±20%, 50/60 Hz, Class 2')).toBeVisible();
  await takeScreenshot(page, 'assistant-long');
  await pressButton(page, /, page 3$/);
  await expect(getText(page, 'Page 3 of 5')).toBeVisible();
  await takeScreenshot(page, 'documents-viewer-long');
});
