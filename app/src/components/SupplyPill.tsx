import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { ReactNode } from 'react';
import { useSupplyHeadline } from '../hooks/useSupplyHeadline';
import { Pill } from './Pill';

export function SupplyPill({ service }: { service: LinkedService }): ReactNode {
  const { title, tone, icon } = useSupplyHeadline(service);
  return <Pill label={title} tone={tone} icon={icon} />;
}
