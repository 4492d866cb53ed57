/** Receives non-fatal errors. A report identifies the user by id alone and holds no record contents. */
export interface Reporter {
  setUserId: (userId: string | undefined) => void;
  reportError: (error: unknown) => void;
}

const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns a copy of `error` with its type and stack frames. It drops the message, which can quote a record. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`a value of type ${typeof error} was thrown`);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stack = [error.name, ...lines.filter((line) => STACK_FRAME_PATTERN.test(line))].join('\n');
  return Object.assign(new Error(error.name), { stack });
}
