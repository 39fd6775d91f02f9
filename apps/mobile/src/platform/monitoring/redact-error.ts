declare const REDACTED: unique symbol;

/** An error that holds only a class name and code locations. Only `redactError` creates one. */
export type RedactedError = Error & { readonly [REDACTED]: true };

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

function getStackFrames({ message, stack = '' }: Error): string[] {
  // The stack starts with the message, whose own lines could look like frames.
  const messageLines = new Set(message.split('\n'));
  return stack
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line) && !messageLines.has(line));
}

/** Drops the message, cause and other properties of `error`, which can quote a player's text. */
export function redactError(error: unknown): RedactedError {
  const className = error instanceof Error ? error.constructor.name : 'NonError';
  const frames = error instanceof Error ? getStackFrames(error) : [];
  const redactedError = new Error(className);
  redactedError.name = className;
  redactedError.stack = [className, ...frames].join('\n');
  return redactedError as RedactedError;
}
