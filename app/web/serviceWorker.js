/* global BUILD, caches, self */
// Keeps the whole build, so that the app reopens with no network. The build defines BUILD.

const SERVER_PATHS =
  /^\/(v1|sandbox|gateway|health|ready|metrics|docs|openapi)\b/;

self.addEventListener('install', event => {
  self.skipWaiting();
  event.waitUntil(
    caches.open(BUILD.id).then(cache => cache.addAll(BUILD.files)),
  );
});

self.addEventListener('activate', event => {
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const isApp = origin === self.location.origin && !SERVER_PATHS.test(pathname);
  if (!isApp || request.method !== 'GET') return;
  const kept =
    request.mode === 'navigate'
      ? caches.match('/', { cacheName: BUILD.id, ignoreVary: true })
      : caches.match(request, { ignoreVary: true });
  event.respondWith(kept.then(response => response ?? fetch(request)));
});

/** The build before this one stays, since an open page may still ask for its files. */
async function dropOldBuilds() {
  const others = (await caches.keys()).filter(id => id !== BUILD.id);
  await Promise.all(others.slice(0, -1).map(id => caches.delete(id)));
}
