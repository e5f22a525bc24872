import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import type { FakeState } from '@test/fakeServer/state';
import { getLocalDate } from '../../dev/seed/plan';
import type { BackendFixtures } from '../support/backendFixtures';

export type Variables = Record<string, string | undefined>;

/** Creates a small business on the Go server, and returns the values that the scenarios refer to by name. */
export async function createRecords({ backend, data, partner }: BackendFixtures): Promise<Variables> {
  const now = new Date();
  await backend.setClock(addDays(now, -4));
  const { offering, session: pastSession } = await data.createPublishedOffering({ startsAt: addDays(now, -3) });
  const completedBooking = await data.createConfirmedBooking(pastSession);
  const noShowBooking = await data.createConfirmedBooking(pastSession);
  await backend.setClock(pastSession.endsAt);
  await partner.api.post('/bookings/{id}/complete', { path: { id: completedBooking.id } });
  await backend.setClock(new Date());
  await backend.runSettlement(pastSession.localDate, pastSession.localDate);

  const imminentSession = await data.createSession(offering, { startsAt: addHours(now, 1) });
  const futureSession = await data.createSession(offering, { startsAt: addDays(now, 3) });
  const imminentBooking = await data.createConfirmedBooking(imminentSession, { participantNames: ['Amara', 'Tunde'] });
  const confirmedBooking = await data.createConfirmedBooking(futureSession, { participantNames: ['Élodie', 'Marc'] });
  const cancelledBooking = await data.createConfirmedBooking(futureSession);
  await partner.api.post('/bookings/{id}/cancel', { path: { id: cancelledBooking.id }, body: {} });

  return {
    ...partner.credentials,
    newId: randomUUID(),
    offering: offering.id,
    photo: offering.photoDetails[0]?.id,
    draft: (await data.createDraft({ description: '', photos: [] })).id,
    pastSession: pastSession.id,
    futureSession: futureSession.id,
    emptySession: (await data.createSession(offering, { startsAt: addDays(now, 5) })).id,
    pastDate: pastSession.localDate,
    pastMonth: pastSession.localDate.slice(0, 7),
    futureDate: futureSession.localDate,
    laterDate: getLocalDate(now, 10),
    pendingBooking: (await data.createPendingBooking(futureSession, { participants: 2 })).id,
    confirmedBooking: confirmedBooking.id,
    imminentBooking: imminentBooking.id,
    noShowBooking: noShowBooking.id,
    qrToken: imminentBooking.qrToken,
    thread: confirmedBooking.threadId,
    closedThread: cancelledBooking.threadId,
    message: (await backend.sendTravelerMessage(confirmedBooking.threadId, 'Do we need boots?')).id,
    settlement: (await partner.api.get('/settlements')).items[0]?.id,
  };
}

/** The same records in the form that the fake stores, which is the form that the API returns. */
export async function readFakeState({ partner }: BackendFixtures, variables: Variables): Promise<Partial<FakeState>> {
  const { api } = partner;
  const { qrToken = '', imminentBooking = '', thread = '' } = variables;
  return {
    account: await api.get('/account'),
    password: partner.credentials.password,
    offerings: (await api.get('/offerings')).items,
    sessions: (await api.get('/sessions')).items,
    bookings: (await api.get('/bookings')).items,
    tickets: { [qrToken]: imminentBooking },
    threads: (await api.get('/threads')).items,
    messages: (await api.get('/threads/{id}/messages', { path: { id: thread } })).items,
    settlements: (await api.get('/settlements')).items,
  };
}
