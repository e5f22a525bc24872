import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const runningProcesses = new Set<ChildProcess>();

process.once('exit', () => runningProcesses.forEach((child) => child.kill()));

/** Starts a child process that receives SIGTERM when this process exits. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

/** Runs a command to completion, with its errors on this process's stderr. */
export async function runProcess(command: string, args: string[], options: SpawnOptions): Promise<void> {
  const child = startProcess(command, args, { stdio: ['ignore', 'ignore', 'inherit'], ...options });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}.`);
}

export function isRunning(child: ChildProcess): boolean {
  return runningProcesses.has(child);
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
  if (isRunning(child) && child.kill(signal)) await once(child, 'exit');
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map((child) => stopProcess(child)));
}
