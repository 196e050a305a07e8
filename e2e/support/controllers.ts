import type { Page } from '@playwright/test';

import { getField, openProject, openTab, pressButton } from './fixtures';

export async function openControllers(page: Page) {
  await openProject(page);
  await openTab(page, 'Controllers');
}

export function openController(page: Page, name: string) {
  return pressButton(page, new RegExp(`^${name},`));
}

export function getChecklistItem(page: Page, label: string) {
  return page.getByRole('listitem', { name: label, exact: true });
}

const TWO_PANE_WIDTH = 960;

function isSinglePane(page: Page): boolean {
  return (page.viewportSize()?.width ?? 0) < TWO_PANE_WIDTH;
}

/** A narrow window has the Controllers screen's actions in a menu. */
export async function pressHeaderAction(page: Page, name: string | RegExp) {
  if (isSinglePane(page)) {
    await pressButton(page, 'More actions');
  }
  await pressButton(page, name);
}

/** Leaves a detail screen. A wide window already shows the list beside the detail. */
export async function returnToList(page: Page) {
  if (isSinglePane(page)) {
    await pressButton(page, 'Back');
  }
}

export async function chooseManageAction(page: Page, name: string) {
  await pressButton(page, 'Manage');
  await pressButton(page, name);
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function addController(page: Page, valuesByLabel: Record<string, string>) {
  await pressHeaderAction(page, 'Add controller');
  await fillFields(page, valuesByLabel);
  await pressButton(page, 'Save controller');
}

export async function addPoint(page: Page, valuesByLabel: Record<string, string>) {
  await pressButton(page, 'Add point');
  await fillFields(page, valuesByLabel);
  await pressButton(page, 'Save point');
}

/** Plays the camera seeing a code. */
export function scanCode(page: Page, code: string) {
  return page.evaluate(detail => dispatchEvent(new CustomEvent('scan', { detail })), code);
}
