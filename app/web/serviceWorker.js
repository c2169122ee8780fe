/* global BUILD, caches, Response, self */
// Keeps the build's files, so that the app reopens with no network. The build defines BUILD.

/** A screen's address is one word. Longer ones, and these few, are the server's. */
const SCREEN = /^\/(?!(health|ready|metrics|docs)$)[a-z-]*$/;
const FILE = /^\/(assets\/|icon\.svg$)/;
const USES_PDF_VIEWER = '/uses-pdf-viewer';

self.addEventListener('install', event => {
  self.skipWaiting();
  event.waitUntil(install());
});

self.addEventListener('message', event => {
  if (event.data === 'keepPdfViewer') event.waitUntil(keepPdfViewer());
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
    answer(
      caches
        .match(request, { ignoreVary: true })
        .then(kept => kept ?? fetchAndKeep(event)),
    );
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(handToApp(event.notification.data));
});

async function install() {
  await Promise.all(BUILD.files.map(keep));
  if (await caches.match(USES_PDF_VIEWER)) await keepPdfViewer();
}

/** A stored PDF must open offline, after a release too. */
async function keepPdfViewer() {
  await Promise.all(BUILD.pdfViewer.map(keep));
  await (await caches.open(BUILD.id)).put(USES_PDF_VIEWER, new Response());
}

/** Each file is kept as it arrives, and an asset's name holds its hash, so neither a broken install nor a release fetches one twice. */
async function keep(file) {
  const cache = await caches.open(BUILD.id);
  const kept =
    file.startsWith('/assets/') &&
    (await caches.match(file, { ignoreVary: true }));
  await (kept ? cache.put(file, kept) : cache.add(file));
}

async function fetchAndKeep(event) {
  const response = await fetch(event.request);
  if (response.ok) {
    const copy = response.clone();
    event.waitUntil(
      caches.open(BUILD.id).then(cache => cache.put(event.request, copy)),
    );
  }
  return response;
}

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
