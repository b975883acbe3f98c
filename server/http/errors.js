import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/refusal.js';
import { describeFailure } from './logging.js';

/** Answers as { error: code, message, ...extra }. The message is for the user. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

const asHttpError = error => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof Refusal) {
    return new HttpError(400, 'invalid', error.message);
  }
  if (error.type === 'entity.too.large') {
    const message = `A request can hold up to ${LIMITS.jsonBodyBytes / 2 ** 20} MB.`;
    return new HttpError(413, 'too_large', message);
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(400, 'invalid', 'The request could not be read.');
  }
  if (String(error.code).startsWith('SQLITE_BUSY')) {
    return new HttpError(503, 'busy', 'The server is busy. Try again shortly.');
  }
  const message = 'Something went wrong on our side. Try again shortly.';
  return new HttpError(500, 'server_error', message);
};

export const noSuchRoute = () => {
  throw new HttpError(404, 'no_route', 'There is nothing at this address.');
};

// Express knows an error handler by its four parameters.
export const answerErrors = log => (error, req, res, _next) => {
  const { status, code, message, extra } = asHttpError(error);
  if (status >= 500) {
    log.error(describeFailure(error), 'request failed');
  }
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (extra.retryAfter) {
    res.set('Retry-After', String(extra.retryAfter));
  }
  res.status(status).json({ error: code, message, ...extra });
};
