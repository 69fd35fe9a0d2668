import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { createOutageError, isDatabaseOutage } from '../db/database.ts';
import {
  HttpError,
  type ErrorCode,
  type ErrorResponse,
} from '../http/errors.ts';
import { SERVER_TIME_HEADER, setStandardHeaders } from './response-headers.ts';

/** The statuses with which Fastify and its plugins reject a request. */
const CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  400: 'invalid_request',
  // @fastify/multipart uses 406 for a body that is not multipart.
  406: 'unsupported_media_type',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export const errorHandlerPlugin = fastifyPlugin(async app => {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    sendError(reply, convertToHttpError(error));
  });
  app.setNotFoundHandler((_request, reply) => {
    sendError(
      reply,
      new HttpError('not_found', 'No route matches the method and path'),
    );
  });
});

/** Answers a URL that the router rejects, for which no hook runs. */
export function handleRouterError(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  setStandardHeaders(reply);
  sendError(
    reply,
    new HttpError('invalid_request', 'The URL path is malformed or too long'),
  );
}

/** Answers a request that Node's HTTP parser rejects, for which no reply object exists. */
export function handleClientError(error: Error, socket: Socket): void {
  if (socket.writable) {
    const body = JSON.stringify(
      createErrorResponse(new HttpError('invalid_request', error.message)),
    );
    socket.write(
      [
        'HTTP/1.1 400 Bad Request',
        'connection: close',
        'content-type: application/json',
        `content-length: ${Buffer.byteLength(body)}`,
        `${SERVER_TIME_HEADER}: ${Date.now()}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (isDatabaseOutage(error)) {
    return createOutageError(error);
  }
  const code = CODE_BY_FRAMEWORK_STATUS[error.statusCode ?? 500];
  return code
    ? new HttpError(code, error.message)
    : new HttpError('internal_error', 'Internal server error', {
        cause: error,
      });
}

function createErrorResponse(error: HttpError): ErrorResponse {
  const { statusCode, code, message, details } = error;
  return {
    statusCode,
    code,
    message,
    missingCategories: details.missingCategories,
  };
}

function sendError(reply: FastifyReply, error: HttpError): void {
  if (error.statusCode >= 500) {
    reply.log.error({ err: error }, 'Request failed');
  } else {
    reply.log.info({ code: error.code }, 'Request rejected');
  }
  if (error.details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', String(error.details.retryAfterSeconds));
  }
  reply.code(error.statusCode).send(createErrorResponse(error));
}
