import {
  button,
  call,
  callAndResume,
  element,
  live,
  row,
  section,
} from './parts.js';

const MINUTE = 60_000;
const STEPS = {
  '+10 min': 10,
  '+1 hour': 60,
  '+1 day': 24 * 60,
  '+7 days': 7 * 24 * 60,
};

const santiago = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/Santiago',
  dateStyle: 'medium',
  timeStyle: 'short',
});

const setClock = instant =>
  callAndResume('PUT', '/sandbox/clock', {
    now: new Date(instant).toISOString(),
  });

async function advance(minutes) {
  const { now } = await call('GET', '/sandbox/clock');
  await setClock(Date.parse(now) + minutes * MINUTE);
}

export function clockSection() {
  return section(
    'Clock',
    live('/sandbox/clock', ({ now }) => [
      element('p', {}, `${santiago.format(new Date(now))} in Santiago`),
    ]),
    row(
      ...Object.entries(STEPS).map(([label, minutes]) =>
        button(label, () => advance(minutes)),
      ),
      button('Real time', () => setClock(Date.now())),
    ),
  );
}
