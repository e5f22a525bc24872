import { addMinutes } from 'date-fns/addMinutes';
import { Partner } from '../dev/api/partner';
import { signUp, submitProfile } from './support/authSteps';
import { scanCode } from './support/checkInSteps';
import { test } from './support/devPageFixtures';
import { expect } from './support/fixtures';
import { OfferingEditorPage } from './support/offeringEditor';
import { getButton, pickValue } from './support/planningSteps';

const CREDENTIALS = { email: 'ana@example.test', password: 'a long password' };
const TITLE = 'Forest Stream Walk';

/** 09:00 in Madrid, on the day before the session. */
const SIGN_UP_TIME = '2027-06-11T07:00:00Z';
/** 09:45 in Madrid, shortly before the session at 10:00. */
const ARRIVAL_TIME = new Date('2027-06-12T07:45:00Z');

test('a new partner goes from sign-up to a checked-in guest', async ({ app, backend, context, devPageUrl, page }) => {
  test.slow();
  const setClocks = (time: Date | string) => Promise.all([backend.setClock(time), page.clock.setSystemTime(time)]);
  await setClocks(SIGN_UP_TIME);

  await test.step('sign up and save the profile', async () => {
    await app.open();
    await signUp(page, CREDENTIALS);
    await submitProfile(page, 'Ana’s Walks', '+34 612 34 56 78');
  });

  await test.step('publish an offering with a photo and sessions', async () => {
    const editor = new OfferingEditorPage(app);
    await getButton(page, 'Create your first offering').click();
    await editor.fillField('Title', TITLE);
    await editor.fillField('Description', 'An easy morning along the river.');
    await editor.addPhotos('stream');
    await editor.chooseMeetingPoint('Potes');
    await editor.fillField('Price per person', '28');
    await getButton(page, 'Add sessions').click();
    await pickValue(page, 'Add a start time', '10:00');
    await pickValue(page, 'Add a start time', '16:00');
    await getButton(page, 'Add 2 sessions').click();
    await expect(getButton(page, 'Dates, done')).toBeVisible();
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('radio', { name: 'Published 1' })).toBeChecked();
  });

  const qrToken = await test.step('book on the dev page', async () => {
    const devPage = await context.newPage();
    await devPage.goto(devPageUrl);
    await devPage.getByRole('link', { name: TITLE }).click();
    await devPage.getByLabel('Guests’ names').fill('Zoë, Tom');
    await devPage.getByRole('button', { name: 'Book' }).click();
    const ticketCode = await devPage.getByTestId('ticket-code').innerText();
    await devPage.close();
    return ticketCode;
  });

  await test.step('accept the request', async () => {
    await app.openTab('Bookings');
    await page.getByRole('button', { name: /^Accept/ }).click();
    await expect(page.getByRole('button', { name: /^Accept/ })).toBeHidden();
  });

  await test.step('scan the ticket twice', async () => {
    await setClocks(ARRIVAL_TIME);
    await app.openTab('Scan');
    await scanCode(page, qrToken);
    await expect(page.getByTestId('scan-result-success')).toContainText('Checked in');
    await setClocks(addMinutes(ARRIVAL_TIME, 1));
    await scanCode(page, qrToken);
    await expect(page.getByTestId('scan-result-warning')).toContainText('Already checked in');
  });

  const { api } = await Partner.signIn(backend.apiUrl, CREDENTIALS);
  expect((await api.get('/bookings', { query: { tab: 'confirmed' } })).items).toMatchObject([
    { participantNames: ['Zoë', 'Tom'], totalMinor: 5600, checkedInAt: expect.stringMatching(/^2027-06-12T07:45/) },
  ]);
});
