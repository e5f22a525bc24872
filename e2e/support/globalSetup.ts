import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { checkDatabase, checkRedis } from '../../dev/backend/database';
import { buildGoServer } from '../../dev/backend/goServer';
import { listenOnLoopback } from '../../dev/backend/network';
import { getPort, LOOPBACK_ADDRESS } from '../../dev/backend/settings';
import { exportPreview } from '../../dev/expo';
import { deleteStorage, getRunId, listStorages } from './storage';

function getPreviewDirectory(): string {
  return path.join(tmpdir(), `${getRunId()}_preview`);
}

async function servePreview(): Promise<void> {
  const outputDirectory = getPreviewDirectory();
  // Each test replaces this API address with that of its own server.
  await exportPreview(outputDirectory, `http://${LOOPBACK_ADDRESS}:${getPort('API_PORT')}`);
  const server = createServer(express().use(express.static(outputDirectory))).unref();
  process.env.PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server, 0)}`;
}

async function deleteRunData(): Promise<void> {
  await Promise.all((await listStorages(getRunId())).map(deleteStorage));
  await rm(getPreviewDirectory(), { recursive: true, force: true });
}

/** Builds the server and, unless PREVIEW_URL names a running preview, the preview. Returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await checkDatabase();
  await checkRedis();
  process.env.E2E_RUN_ID = `daymark_e2e_${randomBytes(4).toString('hex')}`;
  await Promise.all([buildGoServer(), process.env.PREVIEW_URL ? undefined : servePreview()]);
  return deleteRunData;
}
