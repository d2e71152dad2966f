import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const FIRST_SERVER_FAULT_STATUS = 500;

/** Answers any failure as `{ error, message }`, and logs those that are not the client's fault. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= FIRST_SERVER_FAULT_STATUS) {
    const fault = error instanceof ApiError ? undefined : withoutMessage(error);
    request.log.error({ route: request.routeOptions.url, code, fault }, message);
  }
  void reply.code(statusCode).send({ error: code, message });
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const isClientFault =
    error.statusCode !== undefined && error.statusCode < FIRST_SERVER_FAULT_STATUS;
  return isClientFault
    ? new ApiError('bad_request', 'The request is malformed.')
    : new ApiError('internal_error', 'Something went wrong on the server.');
}

/** A message that we did not write may quote the user's input. The stack says enough. */
function withoutMessage({ name, code, message, stack }: FastifyError) {
  const messageLineCount = message.split('\n').length;
  return { name, code, stack: stack?.split('\n').slice(messageLineCount).join('\n') };
}
