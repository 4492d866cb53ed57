import type { Problem } from './schema.gen';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';

/** An error that can explain itself to the user. `message` is for logs and holds no record contents. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The server answered with an error status. */
export class HttpError extends UserFacingError {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(
    readonly status: number,
    body: string,
  ) {
    const { code = 'unknown', detail = UNEXPECTED_ERROR_MESSAGE, fieldErrors = {} } = parseProblem(body);
    super(`request failed with status ${status} and code ${code}`, detail);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** The request timed out or the connection failed. The server may or may not have received it. */
export class ConnectionError extends UserFacingError {
  constructor(cause?: unknown) {
    super(
      'request did not complete',
      'This needs a connection, and we couldn’t reach Capnora. Try again when you’re online.',
      { cause },
    );
  }
}

/** Reports whether repeating the same request could succeed. A refusal could not. */
export function isRetryable(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof HttpError && error.status >= 500);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof HttpError && error.status === status;
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : UNEXPECTED_ERROR_MESSAGE;
}

function parseProblem(body: string): Partial<Problem> {
  try {
    return { ...(JSON.parse(body) as Problem) };
  } catch {
    // A proxy or a captive portal answers with HTML.
    return {};
  }
}
