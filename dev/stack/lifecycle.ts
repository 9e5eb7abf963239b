import {SetupProblem} from './prerequisites';

export type Stop = () => unknown;
export type OnExit = (stop: Stop) => void;

/** Runs a command, and on its end, its failure or Ctrl-C stops what it started, last first. */
export function runCommand(command: (onExit: OnExit) => Promise<number>): void {
  const stops: Stop[] = [];
  let exiting = false;
  async function exit(code: number): Promise<void> {
    if (exiting) return;
    exiting = true;
    for (const stop of stops.reverse()) await stop();
    process.exit(code);
  }
  function fail(error: unknown): void {
    if (!exiting) console.error(error instanceof SetupProblem ? error.message : error);
    void exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130));
  process.on('uncaughtException', fail);
  command(stop => stops.push(stop)).then(exit, fail);
}

export const untilInterrupted = (): Promise<never> => new Promise(() => undefined);
