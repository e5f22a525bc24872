// `npm run dev`. Options: --no-phone, --no-preview, and --reset, which deletes the data and seeds again.
import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Platform } from './api/platform';
import { checkDatabase, checkRedis, getDatabaseName } from './backend/database';
import { markSeedComplete, prepareDevDatabase } from './backend/devDatabase';
import { buildGoServer, startGoServer } from './backend/goServer';
import { startMailSink } from './backend/mailSink';
import { isListening, listenOnLoopback } from './backend/network';
import { stopAllProcesses } from './backend/processes';
import { DATA_DIRECTORY, DATABASE_URL, getPort, getPublicHost, LOOPBACK_ADDRESS } from './backend/settings';
import type { PortVariable } from './backend/settings';
import { DEMO_CREDENTIALS } from './credentials';
import { startPhoneBundler, startPreviewBundler } from './expo';
import { createDevPage } from './page/devPage';
import { seedDemoAccount } from './seed/seed';
import { waitUntil } from './waitUntil';

let isStopping = false;

async function stopEverything(errorMessage?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (errorMessage) console.error(errorMessage);
  await stopAllProcesses();
  process.exit(errorMessage ? 1 : 0);
}

// In a terminal Expo reads Ctrl-C itself and exits with code 0, so any child's exit stops the rest.
function stopOnExit(child: ChildProcess, errorMessage: string): void {
  child.once('exit', (exitCode) => stopEverything(exitCode ? errorMessage : undefined));
}

async function getUnusedPort(variable: PortVariable): Promise<number> {
  const port = getPort(variable);
  if (await isListening(port)) throw new Error(`Port ${port} is in use. Set ${variable} to another.`);
  return port;
}

async function startBackend(port: number, publicHost: string, shouldReset: boolean): Promise<string> {
  const devPagePort = await getUnusedPort('DEV_PAGE_PORT');
  const mailSink = await startMailSink(await getUnusedPort('SMTP_PORT'));
  console.log('Compiling the server. The first build takes a minute or two.');
  await buildGoServer();

  const photoDirectory = path.join(DATA_DIRECTORY, 'photos', getDatabaseName(DATABASE_URL));
  const logPath = path.join(DATA_DIRECTORY, 'server.log');
  const shouldSeed = await prepareDevDatabase(shouldReset);
  if (shouldSeed) await rm(photoDirectory, { recursive: true, force: true });
  else if (!existsSync(photoDirectory)) console.warn('The photos are missing. `npm run dev -- --reset` seeds again.');
  await mkdir(photoDirectory, { recursive: true });
  await rm(logPath, { force: true });

  const smtpPort = mailSink.port;
  const server = await startGoServer({
    databaseUrl: DATABASE_URL,
    port,
    smtpPort,
    publicHost,
    photoDirectory,
    logPath,
  });
  stopOnExit(server, `The server stopped; see ${logPath}.`);

  const platform = new Platform(`http://${LOOPBACK_ADDRESS}:${port}`);
  if (shouldSeed) {
    console.log('Seeding the demo account.');
    await seedDemoAccount(platform);
    await markSeedComplete();
  }
  await listenOnLoopback(createDevPage(platform, mailSink), devPagePort);
  return `http://${LOOPBACK_ADDRESS}:${devPagePort}`;
}

async function startDevelopment(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values: flags } = parseArgs({ options: { 'no-phone': flag, 'no-preview': flag, reset: flag } });
  await checkDatabase();
  await checkRedis();
  const apiPort = await getUnusedPort('API_PORT');
  const previewPort = flags['no-preview'] ? undefined : await getUnusedPort('PREVIEW_PORT');
  const phonePort = flags['no-phone'] ? undefined : await getUnusedPort('EXPO_PORT');
  const publicHost = getPublicHost();
  const apiUrl = `http://${publicHost}:${apiPort}`;

  const devPageUrl = await startBackend(apiPort, publicHost, flags.reset);
  if (previewPort) {
    const logPath = path.join(DATA_DIRECTORY, 'preview.log');
    const preview = startPreviewBundler(previewPort, `http://${LOOPBACK_ADDRESS}:${apiPort}`, logPath);
    stopOnExit(preview, `The browser preview stopped; see ${logPath}.`);
    await waitUntil('the browser preview listens', () => isListening(previewPort));
  }
  if (phonePort) {
    stopOnExit(startPhoneBundler(phonePort, publicHost, apiUrl), 'Expo stopped.');
    await waitUntil('Expo listens', () => isListening(phonePort));
  }

  const summaryLines = [
    '\nDaymark is running. Ctrl-C stops it; the logs are in .data/.',
    previewPort && `  Browser preview  http://localhost:${previewPort}`,
    phonePort && `  Phone (Expo Go)  exp://${publicHost}:${phonePort}`,
    `  Dev page         ${devPageUrl}`,
    `  API              ${apiUrl}`,
    `  Demo login       ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}\n`,
  ];
  console.log(summaryLines.filter(Boolean).join('\n'));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopEverything());
startDevelopment().catch((error: Error) => stopEverything(error.message));
