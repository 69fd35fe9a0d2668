import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { HttpError } from '../http/errors.ts';

export interface LogStream {
  write(line: string): void;
}

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: LoggedError;
};

const REDACTED = '[redacted]';

/** Logs one line per request, on completion. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        req: request,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        userId: request.caller?.profile.id,
        err: error ?? undefined,
      },
      'Request completed',
    );
  }
}

/** Returns the options that keep tokens, search text and case content out of the log. */
export function createLogOptions(
  level: string,
  stream?: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLogController(),
    logger: {
      level,
      stream,
      serializers: {
        // The URL holds search text and authorization codes; the route pattern does not.
        req: ({ method, routeOptions }) => ({
          method,
          route: routeOptions.url,
        }),
        err: serializeError,
      },
      hooks: {
        // Without a message argument, pino copies the error's message past the serializer.
        logMethod(args, writeLog) {
          const hasMessage = args.some(value => typeof value === 'string');
          writeLog.apply(this, hasMessage ? args : [args[0], '']);
        },
      },
    },
  };
}

/**
 * Messages are redacted by default, because database errors quote query
 * parameters and parsers quote their input. The type, code and stack frames
 * identify the fault.
 */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: REDACTED, stack: '' };
  }
  const isMessageSafe = error instanceof HttpError || 'syscall' in error;
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*/gm);
  return {
    type: error.constructor.name,
    message: isMessageSafe ? error.message : REDACTED,
    stack: frames?.join('\n') ?? '',
    code: 'code' in error ? error.code : undefined,
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
