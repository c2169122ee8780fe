/* global BUILD, caches, self */
// Keeps the whole build, so that the app reopens with no network. The build defines BUILD.

/** A screen's address is one word. Longer ones, and these few, are the server's. */
const SCREEN = /^\/(?!(health|ready|metrics|docs)$)[a-z-]*$/;
const FILE = /^\/(assets\/|icon\.svg$)/;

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
  if (origin !== self.location.origin || request.method !== 'GET') return;
  const answer = kept =>
    event.respondWith(kept.then(response => response ?? fetch(request)));
  if (request.mode === 'navigate' && SCREEN.test(pathname)) {
    answer(caches.match('/', { cacheName: BUILD.id, ignoreVary: true }));
  } else if (FILE.test(pathname)) {
    answer(caches.match(request, { ignoreVary: true }));
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(handToApp(event.notification.data));
});

/** A new page gets the message once its scripts have run. */
async function handToApp(tap) {
  const pages = await self.clients.matchAll({ type: 'window' });
  const page =
    pages.find(({ url }) => SCREEN.test(new URL(url).pathname)) ??
    (await self.clients.openWindow('/'));
  page?.postMessage({ tap });
  await page?.focus();
}

/** The build before this one stays, since an open page may still ask for its files. */
async function dropOldBuilds() {
  const others = (await caches.keys()).filter(id => id !== BUILD.id);
  await Promise.all(others.slice(0, -1).map(id => caches.delete(id)));
}
