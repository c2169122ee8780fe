import { ERROR_STATUS, Refusal } from '@electricity-bill/domain/core/errors';
import { describeIssues } from '@electricity-bill/domain/core/fields';
import type {
  FastifyError,
  FastifyReply,
  FastifySchemaCompiler,
} from 'fastify';
import type * as z from 'zod';

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  given => {
    const { success, data, error } = schema.safeParse(given);
    return success
      ? { value: data }
      : { error: new Refusal('INVALID_INPUT', describeIssues(error)) };
  };

/** The refusal that an error amounts to, or nothing if the fault is ours. */
export function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 404) return new Refusal('NOT_FOUND', message);
  if (statusCode === 413) return new Refusal('TOO_LARGE', message);
  if (statusCode === 429) return new Refusal('RATE_LIMITED', message);
  return statusCode < 500 ? new Refusal('INVALID_INPUT', message) : undefined;
}

export function refuse(
  reply: FastifyReply,
  { code, message, details }: Refusal,
): FastifyReply {
  return reply
    .code(ERROR_STATUS[code])
    .type('application/json')
    .send({ code, message, ...details });
}
