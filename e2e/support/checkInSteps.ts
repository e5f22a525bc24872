import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import type { PreviewApp } from './previewApp';

/** Shows `code` to the preview's camera for one frame. */
export async function scanCode(page: Page, code: string): Promise<void> {
  await expect(page.getByTestId('preview-scanner')).toBeVisible();
  await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('daymark:scan', { detail })), code);
}

/** Taps the first session row on Home whose offering is `title`. Only a session row starts with a time. */
export async function openGuestList({ page }: PreviewApp, title = 'High Ridge Guided Hike'): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`\\d:\\d\\d.*${title}`) })
    .first()
    .click();
}
