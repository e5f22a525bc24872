import type { Page } from '@playwright/test';
import { signUp } from '../support/authSteps';
import { expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

async function openForgotPassword(page: Page): Promise<void> {
  await page.getByLabel('E-mail').fill('reservations@picos-trails.example');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
}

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
  {
    name: 'create-account',
    account: 'none',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: 'Create account' }).click();
      await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
    },
  },
  {
    name: 'create-account-taken',
    account: 'none',
    steps: async ({ page, partner }) => {
      await signUp(page, partner.credentials);
      await expect(page.getByText('There is already an account')).toBeVisible();
    },
  },
  { name: 'forgot-password', account: 'none', steps: ({ page }) => openForgotPassword(page) },
  {
    name: 'check-inbox',
    account: 'none',
    steps: async ({ page }) => {
      await openForgotPassword(page);
      await page.getByRole('button', { name: 'Send reset link' }).click();
      await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
    },
  },
]);
