import { expect, type Page } from '@playwright/test';
import { getPhotoPath, type PhotoName } from '../../dev/seed/catalog';
import type { PreviewApp } from './previewApp';

/** Drives the offering editor. */
export class OfferingEditorPage {
  private readonly page: Page;

  constructor(private readonly app: PreviewApp) {
    this.page = app.page;
  }

  async openNew(): Promise<void> {
    await this.app.openTab('Offerings');
    await this.pressButton('New offering');
    await expect(this.page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  }

  /** From the offering's card on the current tab of the offerings list. */
  async openExisting(title: string): Promise<void> {
    await this.app.openTab('Offerings');
    await this.pressButton(new RegExp(title));
    await this.pressButton('Edit');
    await expect(this.page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async addPhotos(...names: PhotoName[]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Add photos');
    await (await fileChooser).setFiles(names.map(getPhotoPath));
    await expect(this.page.getByRole('button', { name: `View photo ${names.length}`, exact: true })).toBeVisible();
  }

  async searchMeetingPoint(text: string): Promise<void> {
    await this.app.loadPlaces();
    await this.pressButton(/^Meeting point:/);
    await this.page.getByRole('searchbox').fill(text);
    await expect(this.page.getByRole('button', { name: text }).first()).toBeVisible();
  }

  async chooseMeetingPoint(text: string): Promise<void> {
    await this.searchMeetingPoint(text);
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async denyLocation(): Promise<void> {
    await this.page.evaluate(() => localStorage.setItem('daymark.preview.permission.location', 'denied'));
  }
}
