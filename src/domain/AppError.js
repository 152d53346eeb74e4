/**
 * A failure that the user can act on. The screens show the translation
 * `errors.<code>` with `details` as its values.
 */
export class AppError extends Error {
  constructor(code, details = {}) {
    super(`${code}: ${JSON.stringify(details)}`);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
