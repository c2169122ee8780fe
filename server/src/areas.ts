import { accounts } from './accounts/area';
import { billing } from './billing/area';
import { contact } from './contact/area';
import type { Area } from './infra/area';
import { notifications } from './notifications/area';
import { offices } from './offices/area';
import { operations } from './operations/area';
import { payments } from './payments/area';
import { pdf } from './pdf/area';
import { reports } from './reports/area';
import { services } from './services/area';
import { supply } from './supply/area';

export const AREAS: Area[] = [
  accounts,
  services,
  payments,
  billing,
  pdf,
  supply,
  notifications,
  reports,
  contact,
  offices,
  operations,
];
