import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, getField, getText, pressButton } from './fixtures';

export interface ImportFile {
  name: string;
  buffer: Buffer;
}

export function loadExample(name: string): ImportFile {
  return { name, buffer: readFileSync(`docs/examples/${name}`) };
}

export function buildFile(name: string, lines: string[]): ImportFile {
  return { name, buffer: Buffer.from(lines.join('\n')) };
}

/** 3 controllers and 40 points. The last row repeats the instance of the first. */
export function buildFileWithDuplicate(): ImportFile {
  const lines = Array.from({ length: 40 }, (_, index) => {
    const number = (index % 3) + 1;
    return `100${number},AHU-${number},TEMP-${index + 1},AI,${(index % 39) + 1},Duct temp ${index + 1},64`;
  });
  return buildFile('tower-a.csv', [
    'Device instance,Controller name,Point name,Object type,Object instance,Description,Units',
    ...lines,
  ]);
}

export const UNKNOWN_TABLE = buildFile('datenpunkte.csv', [
  'Regler;Bezeichnung;Art;Nummer;Einheit',
  'AHU-1;Zulufttemperatur;AI;11;°C',
  'AHU-1;Kühlventil;AO;12;%',
]);

/** Starts on the empty Projects screen, and ends on the import screen of the new project. */
export async function startProjectImport(page: Page, projectName = 'Tower A') {
  await pressButton(page, 'Import');
  await getField(page, 'Project name').fill(projectName);
  await pressButton(page, 'Create project');
  await expect(getText(page, 'Import configuration')).toBeVisible();
}

export async function chooseFiles(page: Page, ...files: ImportFile[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose files'),
  ]);
  await chooser.setFiles(files.map(file => ({ ...file, mimeType: 'application/octet-stream' })));
}

export async function mergeFiles(page: Page, ...files: ImportFile[]) {
  await chooseFiles(page, ...files);
  await pressButton(page, 'Merge');
  await expect(getText(page, 'Import complete')).toBeVisible();
}
