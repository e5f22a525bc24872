import { isDeepStrictEqual } from 'node:util';

import { Router, text } from 'express';

import type { Schemas } from '@/lib/api/types';

import { createOfferingFixture } from '../../fixtures';
import { findById, ProblemError } from '../problem';
import type { FakeState } from '../state';
import { OFFERING_ACTIONS } from './offerings';

const MAX_PHOTO_COUNT = 10;

function replacePhotos(offering: Schemas['Offering'], photoDetails: Schemas['Photo'][]) {
  if (photoDetails.length > MAX_PHOTO_COUNT) {
    throw new ProblemError(422, 'validation_failed', [{ field: 'photos', code: 'too_many', limit: MAX_PHOTO_COUNT }]);
  }
  if (photoDetails.length === 0 && offering.status !== 'draft') {
    throw new ProblemError(422, 'validation_failed', [{ field: 'photos', code: 'required' }]);
  }
  return Object.assign(offering, { photoDetails, photos: photoDetails.map(({ url }) => url) });
}

function createEmptyDraft(id: string) {
  const draft = createOfferingFixture({ id, status: 'draft', version: 0, allowedActions: OFFERING_ACTIONS.draft });
  return { ...replacePhotos(draft, []), nextSessionStartsAt: null, hasBookableSession: false };
}

export function createOfferingEditRoutes(state: FakeState) {
  return Router()
    .put('/offerings/:id', ({ params, body }, response) => {
      const { version, ...content }: Schemas['OfferingInput'] = body;
      if (content.title.includes('\0')) {
        throw new ProblemError(422, 'validation_failed', [{ field: 'title', code: 'invalid' }]);
      }
      if (version === 0 && !state.offerings.some(({ id }) => id === params.id)) {
        state.offerings.unshift(createEmptyDraft(params.id));
      }
      const offering = findById(state.offerings, params.id);
      const [stored, updated] = [offering, { ...offering, ...content }].map((value) => structuredClone(value));
      if (version < offering.version && isDeepStrictEqual(stored, updated)) return response.json(offering);
      if (version !== offering.version) throw new ProblemError(409, 'version_conflict');
      response.json(Object.assign(offering, content, { version: version + 1 }));
    })
    .post('/offerings/:id/photos', text({ type: 'multipart/*' }), ({ params, body }, response) => {
      const offering = findById(state.offerings, params.id);
      const id = /name="photoId"\s+(\S+)/.exec(body)?.[1] ?? '';
      if (offering.photoDetails.some((photo) => photo.id === id)) return response.json(offering);
      // The file's name in the address lets a test tell photos apart.
      const url = `/photos/${/filename="(.+?)"/.exec(body)?.[1]}`;
      response.json(replacePhotos(offering, [...offering.photoDetails, { id, url, thumbnailUrl: url }]));
    })
    .put('/offerings/:id/photo-order', ({ params, body }, response) => {
      const offering = findById(state.offerings, params.id);
      const moved = (body.photoIds as string[]).map((id) => findById(offering.photoDetails, id));
      response.json(replacePhotos(offering, [...new Set([...moved, ...offering.photoDetails])]));
    })
    .delete('/offerings/:id/photos/:photoId', ({ params }, response) => {
      const offering = findById(state.offerings, params.id);
      const deletedPhoto = findById(offering.photoDetails, params.photoId);
      const remainingPhotos = offering.photoDetails.filter((photo) => photo !== deletedPhoto);
      replacePhotos(offering, remainingPhotos);
      response.sendStatus(204);
    });
}
