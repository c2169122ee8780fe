// The demo panel. It belongs to the sandbox, and shares no code or data with the app.
import { clockSection } from './clock.js';
import { faultsSection } from './faults.js';
import { gatewaySection } from './gateway.js';
import { mailSection } from './mail.js';
import { element } from './parts.js';
import { reportsSection } from './reports.js';
import { servicesSection } from './services.js';
import { supplySection } from './supply.js';

const SECTIONS = [
  mailSection,
  servicesSection,
  gatewaySection,
  reportsSection,
  faultsSection,
  supplySection,
  clockSection,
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
  element(
    'div',
    { className: 'sections' },
    ...SECTIONS.map(section => section()),
  ),
);

document.head.append(
  element('link', {
    rel: 'stylesheet',
    href: '/sandbox/panel/panel.css',
    onload: () => document.body.append(panel),
  }),
);
