import { expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('auth', [
  {
    name: 'sign-in',
    account: 'none',
    steps: ({ page }) => expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible(),
  },
  {
    name: 'sign-in-errors',
    account: 'none',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: 'Sign in' }).click();
      await expect(page.getByText('Enter your e-mail address.')).toBeVisible();
    },
  },
]);
