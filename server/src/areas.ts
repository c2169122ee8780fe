import { accounts } from './accounts/area';
import type { Area } from './infra/area';
import { operations } from './operations/area';
import { services } from './services/area';

export const AREAS: Area[] = [accounts, services, operations];
