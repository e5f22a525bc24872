import { PROFILE } from '../../dev/seed/catalog';
import { pressAccountRow, pressDialogButton, signIn, submitProfile } from '../support/authSteps';
import { createUncachedScenes, defineScenes, expectText, type Scene } from '../support/scenes';

const LONG_NAME = 'Asociación de Guías de Montaña y Barranquismo de los Picos de Europa Occidental';

const openAccount: Scene['steps'] = async ({ page }) => {
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expectText(page, 'Edit profile');
};

const openProfileSetup: Scene['steps'] = async ({ backend, page }) => {
  await signIn(page, (await backend.createAccount()).credentials);
  await expectText(page, 'Your profile');
};

function createRowSteps(rowTitle: string, expectedText: string): Scene['steps'] {
  return async ({ page }) => {
    await pressAccountRow(page, rowTitle);
    await expectText(page, expectedText);
  };
}

const openNotifications = createRowSteps('Notifications', 'Expiring requests');
const openDeletion = createRowSteps('Request data deletion', 'Erased after 30 days');

const confirmDeletion: Scene['steps'] = async (context) => {
  await openDeletion(context);
  await context.page.getByRole('button', { name: 'Request deletion' }).click();
  await expectText(context.page, 'Delete your data?');
};

defineScenes('account', [
  { name: 'profile-setup', account: 'none', steps: openProfileSetup },
  {
    name: 'profile-setup-error',
    account: 'none',
    steps: async (context) => {
      await openProfileSetup(context);
      await submitProfile(context.page, 'Picos Trails', '12');
      await expectText(context.page, 'Enter the full number');
    },
  },
  {
    name: 'load-error',
    account: 'fresh',
    prepare: ({ app }) => app.failRequests('/account'),
    steps: ({ page }) => expectText(page, 'This didn’t load'),
  },
  { name: 'overview', account: 'fresh', height: 1120, steps: openAccount },
  {
    name: 'overview-long-offline',
    account: 'fresh',
    height: 1400,
    prepare: ({ partner }) => partner.api.put('/profile', { body: { ...PROFILE, businessName: LONG_NAME } }),
    steps: async (context) => {
      await openAccount(context);
      await context.app.setOffline();
      await expectText(context.page, 'You’re offline.');
    },
  },
  { name: 'edit-profile', account: 'fresh', steps: createRowSteps('Edit profile', 'Business name') },
  { name: 'change-password', account: 'fresh', steps: createRowSteps('Change password', 'Current password') },
  {
    name: 'notifications',
    account: 'fresh',
    prepare: ({ partner }) => partner.api.patch('/notification-settings', { body: { messages: false } }),
    steps: openNotifications,
  },
  {
    name: 'notifications-loading',
    account: 'fresh',
    prepare: ({ app }) => app.holdRequests('/notification-settings'),
    steps: createRowSteps('Notifications', 'e-mails still arrive'),
  },
  {
    name: 'notifications-error',
    account: 'fresh',
    prepare: ({ app }) => app.failRequests('/notification-settings'),
    steps: createRowSteps('Notifications', 'This didn’t load'),
  },
  { name: 'about', account: 'fresh', steps: createRowSteps('About', 'GeoNames') },
  { name: 'sign-out', account: 'fresh', steps: createRowSteps('Sign out', 'Sign out?') },
  { name: 'deletion', account: 'fresh', steps: openDeletion },
  { name: 'deletion-blocked', height: 1500, steps: openDeletion },
  { name: 'deletion-confirmation', account: 'fresh', steps: confirmDeletion },
  {
    name: 'deletion-requested',
    account: 'fresh',
    steps: async (context) => {
      await confirmDeletion(context);
      await pressDialogButton(context.page, 'Delete data');
      await expectText(context.page, 'To keep your account');
    },
  },
  {
    name: 'deletion-pending',
    account: 'fresh',
    prepare: ({ partner }) => partner.api.post('/account/deletion'),
    steps: ({ page }) => expectText(page, 'Your data will be erased on'),
  },
  {
    name: 'profile-setup-deletion',
    account: 'none',
    steps: async (context) => {
      await openProfileSetup(context);
      await context.page.getByRole('button', { name: 'Delete this account' }).click();
      await expectText(context.page, 'Delete this account?');
    },
  },
  ...createUncachedScenes('deletion', '/account/deletion', ({ page }) =>
    pressAccountRow(page, 'Request data deletion'),
  ),
]);
