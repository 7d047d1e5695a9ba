import { StartupError } from './StartupError';

/** Runs `main` and exits with code 1 if it fails. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  const signalled = new Promise<void>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  runProgram(async () => {
    await signalled;
    await stop();
    process.exit(0);
  });
}
