import { DAY } from '@electricity-bill/domain/core/time';
import type { Office } from '@electricity-bill/domain/offices/schemas';
import { queryOptions } from '@tanstack/react-query';
import { getAll } from './client';

export const officesQuery = queryOptions({
  queryKey: ['offices'],
  queryFn: () => getAll<Office>('/offices'),
  staleTime: DAY,
});
