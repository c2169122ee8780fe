import { toIso } from '@electricity-bill/domain/core/time';
import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import { deriveStatus } from '@electricity-bill/domain/supply/status';
import type { Context } from '../infra/context';
import { notLinked } from './access';

const LINKED_SERVICES = `
  select l.id, l.user_id::text as "userId", service_number as "serviceNumber", l.alias, l.linked_at as "linkedAt",
    s.address, s.commune, s.tariff, s.time_zone as "timeZone",
    s.company, c.name as "companyName", c.colour as "companyColour", c.call_centre as "callCentre",
    coalesce(b.balance_clp, 0) as "balanceClp", coalesce(b.credit_clp, 0) as "creditClp",
    b.due_date as "dueDate", b.last_billed_clp as "lastBilledClp"
  from links l
  join services s using (service_number)
  join companies c on c.id = s.company
  left join balances b using (service_number)
  where l.user_id = $1
  order by l.linked_at desc, service_number`;

export async function listLinkedServices(
  context: Context,
  userId: number,
): Promise<LinkedService[]> {
  const found = await context.prepared<Omit<LinkedService, 'supply'>>(
    'linked-services',
    LINKED_SERVICES,
    [userId],
  );
  const updatedAt = toIso(context.now());
  return found.map(service => ({
    ...service,
    linkedAt: toIso(Date.parse(service.linkedAt)),
    supply: {
      serviceNumber: service.serviceNumber,
      ...deriveStatus([], context.now()),
      updatedAt,
      checkedAt: updatedAt,
    },
  }));
}

export async function getLinkedService(
  context: Context,
  userId: number,
  serviceNumber: string,
): Promise<LinkedService> {
  const linked = await listLinkedServices(context, userId);
  const service = linked.find(other => other.serviceNumber === serviceNumber);
  if (!service) throw notLinked();
  return service;
}
