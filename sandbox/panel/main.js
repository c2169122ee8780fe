// The demo panel. It belongs to the sandbox, and reaches the app only through the server.
import { clockSection } from './clock.js';
import { faultsSection } from './faults.js';
import { gatewaySection } from './gateway.js';
import { mailSection } from './mail.js';
import { element } from './parts.js';
import { servicesSection } from './services.js';
import { supplySection } from './supply.js';

const SECTIONS = [
  mailSection,
  servicesSection,
  supplySection,

  // Payments
  gatewaySection,

  // Reports

  clockSection,
  faultsSection,
];

const panel = element(
  'aside',
  { id: 'sandbox-panel', lang: 'en', ariaLabel: 'Sandbox' },
  element('h2', {}, 'Sandbox'),
  element(
    'p',
    {},
    'The real server, with stand-ins for what lies outside it. None of this panel is in the app.',
  ),
  ...SECTIONS.map(section => section()),
);

document.head.append(
  element('link', {
    rel: 'stylesheet',
    href: '/sandbox/panel/panel.css',
    onload: () => document.body.append(panel),
  }),
);
