import type { Page } from '@playwright/test';
import type { Schemas } from '@/lib/api/types';

async function fillCredentials(page: Page, { email, password }: Schemas['Credentials']): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
}

/** Starts on Sign in. */
export async function signIn(page: Page, credentials: Schemas['Credentials']): Promise<void> {
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Starts on Sign in. */
export async function signUp(page: Page, credentials: Schemas['Credentials']): Promise<void> {
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('heading', { name: 'Create your account' }).waitFor();
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Starts on Profile setup, and keeps the proposed timezone. A browser proposes no currency. */
export async function submitProfile(page: Page, businessName: string, phone: string): Promise<void> {
  await page.getByLabel('Business name').fill(businessName);
  await page.getByRole('radio', { name: 'Tour operator' }).click();
  await page.getByLabel('Phone').fill(phone);
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill('EUR');
  await page.getByRole('radio', { name: /^EUR/ }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();
}

/** Starts on Home. Presses the row of Account whose name starts with `title`. */
export async function pressAccountRow(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await page.getByRole('heading', { name: 'Account' }).waitFor();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Presses a button of the open dialog. */
export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
