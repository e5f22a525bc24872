import { expect } from '../support/fixtures';
import { defineScenes } from '../support/scenes';

defineScenes('bookings', [
  {
    name: 'pending',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeVisible();
    },
  },
  {
    name: 'empty',
    account: 'fresh',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByText('No requests waiting')).toBeVisible();
    },
  },
  {
    name: 'loading',
    account: 'fresh',
    prepare: ({ app }) => app.holdRequests('/bookings'),
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
  {
    name: 'error',
    account: 'fresh',
    prepare: ({ app }) => app.failRequests('/bookings'),
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    },
  },
  {
    name: 'offline',
    steps: async ({ app, page }) => {
      await app.openTab('Bookings');
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeEnabled();
      await app.setOffline();
      await expect(page.getByRole('button', { name: 'Accept Hannah' })).toBeDisabled();
    },
  },
]);
