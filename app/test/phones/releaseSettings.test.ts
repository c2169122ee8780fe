import { checkReleaseSettings } from '../../scripts/releaseSettings';

const READY = {
  apiUrl: 'https://api.example.cl',
  mapboxToken: '',
  sentryDsn: '',
};

test.each([
  {},
  { apiUrl: 'https://example.cl:8443/clientes' },
  { mapboxToken: 'pk.public', sentryDsn: 'https://key@sentry.example.cl/1' },
])('a release build takes %j', changes => {
  expect(() => checkReleaseSettings({ ...READY, ...changes })).not.toThrow();
});

test.each([
  ['apiUrl', ''],
  ['apiUrl', undefined],
  ['apiUrl', 'http://api.example.cl'],
  ['apiUrl', 'https://api.example.cl/'],
  ['mapboxToken', 'sk.secret'],
  ['sentryDsn', 'http://key@sentry.example.cl/1'],
])('a release build refuses %s of %j', (name, value) => {
  expect(() => checkReleaseSettings({ ...READY, [name]: value })).toThrow(
    `${name} must`,
  );
});
