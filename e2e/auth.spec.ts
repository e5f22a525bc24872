import { Partner } from '../dev/api/partner';
import { signIn, signUp, submitProfile } from './support/authSteps';
import { expect, test } from './support/fixtures';

test('a partner signs in and stays signed in after a reload', async ({ app, page, partner }) => {
  await app.open();

  await signIn(page, partner.credentials);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('sign-up leads through profile setup to Home', async ({ app, backend, page }) => {
  const password = 'a long password';
  await app.open();

  await signUp(page, { email: 'Kai.Host@Example.test ', password });
  await submitProfile(page, 'Kai’s Kayaks', '(+34) 612-345-678');

  await expect(page.getByRole('button', { name: 'Create your first offering' })).toBeVisible();
  const partner = await Partner.signIn(backend.apiUrl, { email: 'kai.host@example.test', password });
  expect(await partner.api.get('/profile')).toMatchObject({
    businessName: 'Kai’s Kayaks',
    partnerType: 'tour_operator',
    phone: '+34612345678',
  });
});

test('acceptance check 11: a reset e-mail leads to a new password', async ({
  app,
  backend,
  context,
  page,
  partner,
}) => {
  const { email } = partner.credentials;
  const password = 'the new password';
  await app.open();

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  const mail = await backend.waitForMail(email, /reset/i);
  const resetPage = await context.newPage();
  await resetPage.setContent(mail.html);
  await resetPage.getByRole('link').first().click();
  await resetPage.getByLabel('New password').fill(password);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await resetPage.close();

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await signIn(page, { email, password });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
