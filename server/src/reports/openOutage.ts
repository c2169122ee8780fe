/**
 * SQL for the open outage report of the service in `serviceNumber`, as an `OpenOutage` or
 * null, for queries that others prepare. It holds nothing that a housemate may not see.
 */
export function openOutageOf(serviceNumber: string): string {
  return `(
    select json_build_object('ticket', r.ticket, 'status', r.status,
      'createdAt', to_char(r.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
    from reports r
    where r.service_number = ${serviceNumber} and r.type = 'outage' and r.status <> 'closed')`;
}
