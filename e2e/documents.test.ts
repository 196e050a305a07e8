import {
  expect,
  getField,
  getText,
  openProject,
  openTab,
  pressButton,
  seedScenario,
  setOffline,
  test,
} from './support/fixtures';
import {
  askQuestion,
  buildPdf,
  MANUAL_TITLE,
  openIndexedDocuments,
  uploadFiles,
} from './support/documents';

test('acceptance 10: an answer cites a manual, and its citation opens the page', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openIndexedDocuments(page);
  await openTab(page, 'Assistant');

  await askQuestion(page, 'What is the supply voltage?');

  await expect(getText(page, '24 VAC ±20%, 50/60 Hz, Class 2')).toBeVisible();
  await pressButton(page, `${MANUAL_TITLE}, page 3`);
  await expect(getText(page, 'Page 3 of 5')).toBeVisible();
  await expect(page.getByRole('img', { name: /Supply voltage\s+24 VAC/ })).toBeVisible();
});

test('the chosen controller’s manual answers, and the history survives a restart', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openIndexedDocuments(page);
  await openTab(page, 'Assistant');
  await getText(page, 'Whole project').click();
  await getText(page, 'VAV-1-1 · VX-120').click();

  await askQuestion(page, 'What is the supply voltage?');
  await expect(getText(page, '18 to 30 VAC')).toBeVisible();

  await page.reload();
  await openProject(page);
  await openTab(page, 'Assistant');
  await expect(getText(page, '18 to 30 VAC')).toBeVisible();
});

test('the latest answer stays in view when the keyboard shortens the screen', async ({
  openDevice,
}) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openIndexedDocuments(page);
  await openTab(page, 'Assistant');
  await askQuestion(page, 'What is the supply voltage?');
  const lastCitation = page.getByRole('button', { name: /, page \d+$/ }).last();
  await expect(lastCitation).toBeInViewport();

  await page.setViewportSize({ width: 1280, height: 400 });

  await expect(lastCitation).toBeInViewport();
});

test('full screen continues at the page that the pane shows', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openIndexedDocuments(page);
  await pressButton(page, `Open ${MANUAL_TITLE}`);
  await pressButton(page, 'Next page');
  await expect(getText(page, 'Page 2 of 5')).toBeVisible();

  await pressButton(page, 'Open full screen');

  await expect(page.getByRole('button', { name: 'Open full screen' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Page 2 of 5' })).toBeVisible();
});

test('a question that fails to send stays in the input', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).technician);
  await openProject(page);
  await openTab(page, 'Assistant');
  await page.route('**/api/assistant', route => route.abort());

  await askQuestion(page, 'What is the fuse rating?');

  await expect(getText(page, /Can’t reach the server/)).toBeVisible();
  await expect(getField(page, 'Question')).toHaveValue('What is the fuse rating?');
});

test('offline, the assistant offers search inside saved documents', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openIndexedDocuments(page);
  await pressButton(page, `Save ${MANUAL_TITLE} offline`);
  await expect(getText(page, 'Saved offline')).toBeVisible();
  await setOffline(page, true);
  await openTab(page, 'Assistant');
  await expect(getText(page, 'Assistant needs a connection')).toBeVisible();
  await expect(getField(page, 'Question')).not.toBeEditable();

  await pressButton(page, 'Search documents');
  await getField(page, 'Search titles and text').fill('service button');
  await pressButton(page, /Page 4.*Hold the service button/);

  await expect(page.getByRole('img', { name: /Factory reset/ })).toBeVisible();
});

test('a lead uploads, renames and deletes a document', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('empty')).lead);
  await openProject(page);
  await openTab(page, 'Documents');

  await uploadFiles(page, {
    'Notes.pdf': Buffer.from('not a PDF'),
    'Valve.pdf': await buildPdf('Stroke is 20 mm.'),
  });
  await expect(getText(page, /Notes.pdf: This file isn't a PDF/)).toBeVisible();
  await expect(getText(page, 'Searchable')).toBeVisible();

  await pressButton(page, 'Edit Valve');
  await getField(page, 'Title').fill('Valve datasheet');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit Valve datasheet');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete document');
  await expect(getText(page, 'No documents yet')).toBeVisible();
});

test('an encrypted PDF is not searchable but opens with its password', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('unindexable-documents')).technician);
  await openProject(page);
  await openTab(page, 'Documents');
  await expect(getText(page, /This PDF needs a password. Ask your lead/)).toBeVisible();

  await pressButton(page, 'Open Locked price list');
  await page.getByLabel('Password').fill('halden');
  await pressButton(page, 'Open');

  await expect(getText(page, 'Page 1 of 1')).toBeVisible();
});

test('Settings removes a saved document', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openIndexedDocuments(page);
  await pressButton(page, `Save ${MANUAL_TITLE} offline`);
  await expect(getText(page, 'Saved offline')).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, 'Remove all downloads');
  await pressButton(page, 'Remove all');

  await expect(getText(page, /^None on this device/)).toBeVisible();
});

test('a checklist item opens its page of the manual', async ({ openDevice }) => {
  const page = await openDevice((await seedScenario('documents')).technician);
  await openProject(page);
  await openTab(page, 'Controllers');
  await pressButton(page, /^AHU-1/);

  await pressButton(page, `${MANUAL_TITLE}, page 3`);

  await expect(getText(page, 'Page 3 of 5')).toBeVisible();
});
