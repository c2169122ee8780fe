import type { Context } from '../infra/context';
import { keyedHash } from '../infra/secrets';

/** The service number is part of it, so that the hashes do not show which services share a holder. */
export function hashHolder(
  { settings }: Context,
  record: { serviceNumber: string; holderId: string },
): string {
  return keyedHash(
    settings.SECRET,
    'holder',
    `${record.serviceNumber} ${record.holderId}`,
  );
}
