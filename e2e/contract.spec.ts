// The Jest tests trust test/fakeServer. This spec sends the same steps to it and to the Go server, and compares.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { Router } from 'express';
import { parse } from 'yaml';
import { createRoutes } from '@test/fakeServer/routes';
import { startFakeServer } from '@test/fakeServer/server';
import { createFakeState } from '@test/fakeServer/state';
import { createTokenIssuer } from '@test/fakeServer/tokens';
import { ROOT_DIRECTORY } from '../dev/backend/settings';
import { createRecords, readFakeState } from './contract/records';
import { SCENARIOS } from './contract/scenarios';
import { createStepClient } from './contract/stepClient';
import { test } from './support/backendFixtures';

/** `GET /bookings/*` for `get /bookings/:id` and for `GET /bookings/{id}?limit=1`. */
function normalizeRoute(route: string): string {
  return route
    .replace(/\?.*/, '')
    .replace(/:\w+|\{\w+\}/g, '*')
    .replace(/^\w+/, (method) => method.toUpperCase());
}

function listRoutes({ stack }: Router): string[] {
  return stack.flatMap(({ route, handle }) => {
    if (route) return normalizeRoute(`${route.stack[0]?.method} ${route.path}`);
    return 'stack' in handle ? listRoutes(handle as Router) : [];
  });
}

const emptyState = createFakeState();
const fakeRoutes = listRoutes(createRoutes(emptyState, createTokenIssuer(emptyState)));

test('every route of the fake is in openapi.yaml', () => {
  const { paths } = parse(readFileSync(path.join(ROOT_DIRECTORY, 'server/openapi.yaml'), 'utf8'));
  const documentedRoutes = Object.entries<object>(paths).flatMap(([template, operations]) =>
    Object.keys(operations).map((method) => normalizeRoute(`${method} ${template}`)),
  );

  expect(fakeRoutes.filter((route) => !documentedRoutes.includes(route))).toEqual([]);
});

test('the scenarios request exactly the routes of the fake', () => {
  const requests = Object.values(SCENARIOS).flatMap((steps) => steps.map(([request]) => request));
  const requestedRoutes = requests.filter((request) => !request.startsWith('EMIT')).map(normalizeRoute);

  expect(new Set(requestedRoutes)).toEqual(new Set(fakeRoutes));
});

for (const [name, steps] of Object.entries(SCENARIOS)) {
  test(`the fake answers as the Go server does: ${name}`, async ({ backend, data, partner }) => {
    const variables = await createRecords({ backend, data, partner });
    const fakeServer = await startFakeServer(await readFakeState({ backend, data, partner }, variables));
    fakeServer.getSocketServer();
    const goClient = await createStepClient(backend.apiUrl, partner.credentials, variables);
    const fakeClient = await createStepClient(fakeServer.url, partner.credentials, variables);

    try {
      for (const [index, step] of steps.entries()) {
        const [request, expectedOutcome] = step;
        const expected = await goClient.runStep(step);
        expect.soft(expected.outcome, `step ${index}, ${request}, on the Go server`).toBe(expectedOutcome);
        expect.soft(await fakeClient.runStep(step), `step ${index}, ${request}, on the fake`).toEqual(expected);
      }
    } finally {
      goClient.close();
      fakeClient.close();
      await fakeServer.close();
    }
  });
}
