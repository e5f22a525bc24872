import type { ChildProcess } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';
import { runProcess, startProcess } from './backend/processes';
import { LOOPBACK_ADDRESS, ROOT_DIRECTORY } from './backend/settings';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

// The preview needs neither Expo's services nor LAN discovery.
const PREVIEW_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts Metro for a phone. It gets the terminal, because Expo prints its QR code only to one. */
export function startPhoneBundler(port: number, publicHost: string, apiUrl: string): ChildProcess {
  const hostOption = publicHost === LOOPBACK_ADDRESS ? '--localhost' : '--lan';
  return startProcess(process.execPath, [EXPO_CLI_PATH, 'start', '--go', hostOption, '--port', String(port)], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      // The version check needs the internet and would stop the start without it.
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  });
}

export function startPreviewBundler(port: number, apiUrl: string, logPath: string): ChildProcess {
  const logDescriptor = openSync(logPath, 'w');
  return startProcess(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { ...process.env, ...PREVIEW_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

export async function exportPreview(outputDirectory: string, apiUrl: string): Promise<void> {
  await runProcess(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...PREVIEW_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
  });
}
