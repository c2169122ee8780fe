import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import { useSyncExternalStore } from 'react';
import { queryClient } from '../api/cache';
import { useSelection } from '../api/selection';
import { cachedServices } from '../api/services';

const subscribe = (onChange: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' || event.type === 'removed') onChange();
  });

/** The linked services as last known. Like the hooks below, it makes no request. */
export function useServices(): LinkedService[] {
  return useSyncExternalStore(subscribe, cachedServices);
}

export function useService(serviceNumber?: string): LinkedService | undefined {
  return useServices().find(service => service.serviceNumber === serviceNumber);
}

export function useSelectedService(): LinkedService | undefined {
  const services = useServices();
  return useService(useSelection().serviceNumber) ?? services[0];
}
