import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { OFFLINE_VARIABLES, SetupError } from './environment';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 200;
const LOG_EXCERPT_LENGTH = 3_000;

interface ProcessOptions {
  cwd: string;
  logFile: string;
  variables?: Record<string, string>;
}

export interface ManagedProcess {
  waitForOutput(text: string): Promise<void>;
  waitForSuccess(): Promise<void>;
  /** Names a descendant that left the process group. From then on, stopping kills both without a graceful shutdown. */
  adoptProcess(pid: number): void;
  stop(): Promise<void>;
}

function killProcess(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    const hasAlreadyExited = (error as NodeJS.ErrnoException).code === 'ESRCH';
    if (!hasAlreadyExited) throw error;
  }
}

/** Starts a process in its own group, logging to `logFile`. It is interrupted when this process exits. */
export function startProcess(
  command: string,
  args: string[],
  { cwd, logFile, variables }: ProcessOptions,
): ManagedProcess {
  const log = openSync(logFile, 'w');
  const env = { ...process.env, ...OFFLINE_VARIABLES, ...variables };
  const child = spawn(command, args, { cwd, env, detached: true, stdio: ['ignore', log, log] });
  closeSync(log);

  const exit = once(child, 'exit');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const readLog = () => readFileSync(logFile, 'utf8');
  const createFailure = (problem: string) =>
    new SetupError(
      `"${command} ${args[0]}" ${problem}. End of ${logFile}:\n${readLog().slice(-LOG_EXCERPT_LENGTH)}`,
    );
  const signalGroup = (signal: NodeJS.Signals) => {
    if (child.pid && !hasExited()) killProcess(-child.pid, signal);
  };
  let adoptedPid: number | undefined;
  const interruptProcess = () => {
    if (adoptedPid && !hasExited()) killProcess(adoptedPid, 'SIGKILL');
    signalGroup(adoptedPid ? 'SIGKILL' : 'SIGINT');
  };
  process.once('exit', interruptProcess);
  child.once('exit', () => process.off('exit', interruptProcess));

  return {
    async waitForOutput(text) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!readLog().includes(text)) {
        if (hasExited() || Date.now() > deadline) throw createFailure('did not start');
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async waitForSuccess() {
      await exit;
      if (child.exitCode !== 0) throw createFailure(`exited with code ${child.exitCode}`);
    },
    adoptProcess(pid) {
      adoptedPid = pid;
    },
    async stop() {
      interruptProcess();
      const timer = setTimeout(signalGroup, STOP_TIMEOUT_MS, 'SIGKILL');
      await exit;
      clearTimeout(timer);
    },
  };
}
