import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import type { Schemas } from '@/lib/api/types';

import { createPage } from '../pagination';
import { findById, ProblemError } from '../problem';
import type { FakeState } from '../state';

type Offering = Schemas['Offering'];

export const OFFERING_ACTIONS: Record<Schemas['OfferingStatus'], Schemas['OfferingAction'][]> = {
  draft: ['edit', 'publish', 'archive', 'duplicate', 'delete', 'add_sessions'],
  published: ['edit', 'pause', 'archive', 'duplicate', 'add_sessions'],
  paused: ['edit', 'resume', 'archive', 'duplicate', 'add_sessions'],
  archived: ['duplicate'],
};

export function createOfferingRoutes(state: FakeState) {
  const countOfferings = (status: Offering['status']) =>
    state.offerings.filter((offering) => offering.status === status).length;

  const changeStatus = (offering: Offering, action: Schemas['OfferingAction'], status: Offering['status']) => {
    if (offering.status !== status && !offering.allowedActions.includes(action)) {
      throw new ProblemError(409, 'invalid_transition');
    }
    const hasBookableSession = status === 'published' && offering.nextSessionStartsAt !== null;
    return Object.assign(offering, { status, hasBookableSession, allowedActions: OFFERING_ACTIONS[status] });
  };

  const listUnmetRequirements = (offering: Offering): Schemas['FieldError'][] => {
    const { title, description, priceMinor, minGroup, maxGroup, durationMin, meetingPoint } = offering;
    const photos = offering.photos.length;
    const sessions = state.sessions.some(
      ({ offeringId, status, startsAt }) =>
        offeringId === offering.id && status === 'open' && Date.parse(startsAt) > Date.now(),
    );
    const values = { title, description, photos, priceMinor, minGroup, maxGroup, durationMin, meetingPoint, sessions };
    return Object.entries(values).flatMap(([field, value]) => (value ? [] : [{ field, code: 'required' as const }]));
  };

  return Router()
    .get('/offerings', (request, response) => {
      const { status } = request.query;
      const offerings = state.offerings.filter((offering) => !status || offering.status === status);
      const counts = {
        draft: countOfferings('draft'),
        published: countOfferings('published'),
        paused: countOfferings('paused'),
        archived: countOfferings('archived'),
      };
      response.json({ ...createPage(offerings, request), counts });
    })
    .get('/offerings/:id', ({ params }, response) => response.json(findById(state.offerings, params.id)))
    .delete('/offerings/:id', ({ params }, response) => {
      const offering = findById(state.offerings, params.id);
      if (offering.status !== 'draft') throw new ProblemError(409, 'invalid_transition');
      state.offerings.splice(state.offerings.indexOf(offering), 1);
      response.sendStatus(204);
    })
    .post('/offerings/:id/publish', ({ params }, response) => {
      const offering = findById(state.offerings, params.id);
      const errors = offering.status === 'draft' ? listUnmetRequirements(offering) : [];
      if (errors.length > 0) throw new ProblemError(422, 'validation_failed', errors);
      response.json(changeStatus(offering, 'publish', 'published'));
    })
    .post('/offerings/:id/pause', ({ params }, response) =>
      response.json(changeStatus(findById(state.offerings, params.id), 'pause', 'paused')),
    )
    .post('/offerings/:id/resume', ({ params }, response) =>
      response.json(changeStatus(findById(state.offerings, params.id), 'resume', 'published')),
    )
    .post('/offerings/:id/archive', ({ params }, response) => {
      const isBlocked = state.bookings.some(
        ({ offeringId, status, endsAt }) =>
          offeringId === params.id && status === 'confirmed' && Date.parse(endsAt) > Date.now(),
      );
      if (isBlocked) throw new ProblemError(409, 'archive_blocked');
      response.json(changeStatus(findById(state.offerings, params.id), 'archive', 'archived'));
    })
    .post('/offerings/:id/duplicate', ({ params }, response) => {
      const source = findById(state.offerings, params.id);
      const copy: Offering = {
        ...source,
        id: randomUUID(),
        photoDetails: source.photoDetails.map((photo) => ({ ...photo, id: randomUUID() })),
        status: 'draft',
        version: 1,
        nextSessionStartsAt: null,
        hasBookableSession: false,
        allowedActions: OFFERING_ACTIONS.draft,
      };
      state.offerings.unshift(copy);
      response.json(copy);
    });
}
