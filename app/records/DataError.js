/** An error whose `message` is written for the user. `code` identifies the cause for programs. */
export class DataError extends Error {
  constructor(code, message, cause) {
    super(message);
    this.name = 'DataError';
    this.code = code;
    this.cause = cause;
  }
}

/** Returns `error` if it is a DataError, and otherwise wraps it in one. */
export const convertToDataError = (error, code, message) =>
  error instanceof DataError ? error : new DataError(code, message, error);
