import type { Page } from '@playwright/test';

import type { FakeNetwork } from '../../dev/bacnet/fake/FakeNetwork';
import { openController } from './controllers';
import { openProject, openTab, pressButton } from './fixtures';

/** Runs `action` in the page, on the preview's fake site network. It cannot use the test's variables. */
export async function withBacnetNetwork<Result>(
  page: Page,
  action: (network: FakeNetwork) => Result,
): Promise<Result> {
  await page.waitForFunction(() => 'bacnetNetwork' in window);
  return page.evaluate(action, await page.evaluateHandle(() => window.bacnetNetwork));
}

async function connectToController(page: Page, name = 'AHU-1') {
  await openTab(page, 'Controllers');
  await openController(page, name);
  await pressButton(page, 'Connect');
}

export async function openLiveController(page: Page, name = 'AHU-1') {
  await openProject(page);
  await connectToController(page, name);
}

export function getPointRow(page: Page, name: string) {
  return page.getByRole('listitem', { name: new RegExp(`^${name} `) });
}

export async function chooseCommand(page: Page, pointName: string, valueLabel: string) {
  await getPointRow(page, pointName).getByRole('button', { name: 'Command' }).click();
  await page.getByRole('radio', { name: valueLabel, exact: true }).click();
}

export async function commandPoint(page: Page, pointName: string, valueLabel: string) {
  await chooseCommand(page, pointName, valueLabel);
  await pressButton(page, 'Confirm command');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Switches the preview between the site's Wi-Fi and mobile data. */
export function setWifi(page: Page, hasWifi: boolean) {
  return page.evaluate(
    network => {
      localStorage.setItem('preview.network', network);
      window.dispatchEvent(new Event('online'));
    },
    hasWifi ? 'site' : 'cellular',
  );
}
