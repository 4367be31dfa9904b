/** A failure whose message is printed alone, without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}
