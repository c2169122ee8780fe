import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Query errors quote their parameters and library errors carry whole requests, so a
 * log gets only the innermost error's kind, code, frames and message, less quoted values.
 */
function describeError(thrown: unknown): object {
  if (!(thrown instanceof Error)) return { type: typeof thrown };
  if (thrown.cause instanceof Error) return describeError(thrown.cause);
  return {
    type: thrown.constructor.name,
    code: (thrown as NodeJS.ErrnoException).code,
    message: thrown.message.replace(/(?<=: )".*"|\S+@\S+|[\w-]{40,}/gs, '…'),
    frames: thrown.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at ')),
  };
}

export function createLog(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
