import type { Locator, Page } from '@playwright/test';
import type { PreviewApp } from './previewApp';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Opens the picker whose button matches `buttonName`, and confirms a date (`2027-03-07`) or a time (`15:00`). */
export async function pickValue(page: Page, buttonName: string | RegExp, value: string): Promise<void> {
  await getButton(page, buttonName).click();
  await page.getByLabel(/^Pick a (date|time)$/).fill(value);
  await getButton(page, 'Done').click();
}

export async function openOffering(app: PreviewApp, title: string, status?: string): Promise<void> {
  await app.openTab('Offerings');
  if (status) await app.page.getByRole('radio', { name: status }).click();
  await getButton(app.page, new RegExp(`^${title}`)).click();
  await getButton(app.page, 'All sessions').waitFor();
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page, new RegExp(`^${label}`)).click();
}
