const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|native|<anonymous>)\)?$/;
const TYPE_NAME_PATTERN = /^[A-Za-z]{1,40}$/;

/**
 * Returns an error with only the type and stack frames of `error`. Messages
 * and properties are dropped, because they can hold case content or tokens.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const typeName = TYPE_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  // The message is removed first, since one of its lines could look like a frame.
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(typeName);
  redactedError.name = typeName;
  redactedError.stack = [typeName, ...frames].join('\n');
  return redactedError;
}
