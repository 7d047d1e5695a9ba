/** A problem that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}
