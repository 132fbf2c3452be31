import { UserError } from '@packhorn/domain/user-error';
import { SetupError } from '../servers/environment';

const INTERRUPTED_EXIT_CODE = 130;

/** Runs a command's body and exits, printing an expected failure as one line. */
export function runCommand(runBody: () => Promise<void>): void {
  // Exiting explicitly runs the `exit` listeners that stop child processes.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit(INTERRUPTED_EXIT_CODE));
  runBody().then(
    () => process.stdout.write('', () => process.exit(0)),
    (error: unknown) => {
      console.error(error instanceof SetupError || error instanceof UserError ? error.message : error);
      process.exit(1);
    },
  );
}
