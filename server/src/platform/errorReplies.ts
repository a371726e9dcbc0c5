import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, loggable, outageIn, rootCause, type Outage } from './errors';

const FIELDS_NAMED = 5;
/** A path may hold a key that the caller made up. */
const LONGEST_PATH = 80;
const RETRY_AFTER_SECONDS = 5;
/** SQLSTATE class 22: a value that the database cannot hold, such as a NUL or the year 0. */
const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;

/** Answers every failure as `{code, message}`, in the caller's language. */
export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // The caller has hung up on a reply that was being streamed, as on any poor signal.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed) return;
  const { status, code, text, headers } = refusalFor(error);
  if (status >= 500) {
    request.log.error({ route: request.routeOptions.url, error: loggable(error) }, code);
  }
  // Fastify reports a bad URL with a bare request, which has no `language`.
  const message = text[request.language ?? 'uk'];
  void reply.status(status).headers(headers).type('application/json').send({ code, message });
}

function refusalFor(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const outage = outageIn(error);
  if (outage) return unavailable(outage);
  if (error.validation) {
    const paths = error.validation.map(({ instancePath }) => instancePath.slice(1, LONGEST_PATH));
    const fields = [...new Set(paths)].filter(Boolean).slice(0, FIELDS_NAMED).join(', ');
    if (!fields) return badRequest(400);
    return new ApiError(400, 'badRequest', {
      uk: `Перевірте введені дані: ${fields}`,
      en: `Check these fields: ${fields}`,
    });
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError(413, 'tooLarge', { uk: 'Запит завеликий', en: 'The request is too large' });
  }
  if (statusCode < 500) return badRequest(statusCode);
  if (DATA_EXCEPTION.test(rootCause(error).code ?? '')) {
    return new ApiError(400, 'badRequest', {
      uk: 'У запиті є символ або значення, які неможливо зберегти',
      en: 'The request holds a character or value that cannot be stored',
    });
  }
  return new ApiError(500, 'serverError', {
    uk: 'Помилка сервера. Спробуйте ще раз',
    en: 'The server failed. Try again',
  });
}

function unavailable({ reason }: Outage): ApiError {
  return new ApiError(
    503,
    reason.startsWith('database') ? 'databaseUnavailable' : 'unavailable',
    {
      uk: 'Сервер тимчасово недоступний. Спробуйте ще раз трохи згодом',
      en: 'The server is unavailable just now. Try again shortly',
    },
    { 'retry-after': String(RETRY_AFTER_SECONDS) },
  );
}

function badRequest(status: number): ApiError {
  return new ApiError(status, 'badRequest', {
    uk: 'Запит має неправильний вигляд',
    en: 'The request is malformed',
  });
}
