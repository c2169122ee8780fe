/** What the customer calls a service: the name they gave it, else its street. */
export function serviceName(service: {
  alias: string | null;
  address: string;
}): string {
  return service.alias ?? service.address;
}
