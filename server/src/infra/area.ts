import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawServerDefault,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context';
import type { Duty } from './duties';
import type { Reactions } from './events';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Each function gets a scope of its own, where it may register plugins and hooks. */
export type Routes = (api: Api, context: Context) => void | Promise<void>;

/** What one part of the product adds to the server. */
export interface Area {
  /** Under `/v1`, for signed-in users: `request.session` says who. */
  customerRoutes?: Routes;
  /** Under `/v1/backoffice`, behind its key. */
  backofficeRoutes?: Routes;
  /** With no prefix and no sign-in. */
  publicRoutes?: Routes;
  duties?: Duty[];
  reactions?: Partial<Reactions>;
}
