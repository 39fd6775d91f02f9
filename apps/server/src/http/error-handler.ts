import {
  STATUS_BY_ERROR_CODE,
  WIRE_LIMITS,
  type ErrorResponse,
} from '@village-planner/domain/wire';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../service/api-error.ts';

function convertToErrorResponse(error: Error & { statusCode?: number }): ErrorResponse {
  if (error instanceof ApiError) return error.response;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return { code: 'TOO_LARGE', message: `The body exceeds ${WIRE_LIMITS.requestBytes} bytes.` };
  }
  if (statusCode < 500) {
    return { code: 'INVALID_REQUEST', message: 'The URL, content type or body is malformed.' };
  }
  return { code: 'INTERNAL', message: 'The server failed to handle the request.' };
}

export function sendErrorResponse(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = convertToErrorResponse(error);
  const status = STATUS_BY_ERROR_CODE[response.code];
  if (status >= 500) request.log.error({ err: error }, 'Request failed.');
  if (response.retryAfterSeconds) reply.header('Retry-After', response.retryAfterSeconds);
  reply.code(status).header('Cache-Control', 'no-store').send(response);
}
