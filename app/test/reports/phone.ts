// Stand-ins for the phone's files and for the server. Import this before anything of the app.
// eslint-disable-next-line @react-native/no-deep-imports -- a phone has it as a global, where Jest has Node's
import PhoneFormData from 'react-native/Libraries/Network/FormData';

const mockFiles = new Set<string>();
export const files = mockFiles;

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-blob-util', () => {
  const under = path =>
    [...mockFiles].filter(file => file === path || file.startsWith(`${path}/`));
  return {
    fs: {
      dirs: { DocumentDir: '/documents' },
      exists: async path => under(path).length > 0,
      isDir: async path => under(path).length > 0,
      mkdir: async () => {},
      unlink: async path => under(path).forEach(file => mockFiles.delete(file)),
      async cp(from, to) {
        if (!mockFiles.has(from)) throw new Error('ENOENT');
        mockFiles.add(to);
      },
    },
  };
});
// axios notes which FormData there is when it loads.
globalThis.FormData = PhoneFormData;
const axios = require('axios');

export const SERVICE = {
  serviceNumber: '1234567-4',
  alias: 'Casa',
  address: 'Los Notros 45',
  commune: 'Valdivia',
  timeZone: 'America/Santiago',
  companyName: 'Luz de Prueba',
  callCentre: '600 123 4567',
  supply: { state: 'normal', headline: 'normal', interruptions: [] },
};

export function cameraFile(name: string) {
  files.add(`/cache/${name}`);
  return `file:///cache/${name}`;
}

export const reply = (status: number, data: unknown) => ({
  status,
  data,
  headers: { 'x-server-time': String(Date.now()) },
});
export const noSignal = () => Promise.reject(new Error('Network Error'));

export const server = {
  /** Every POST that was tried. */
  posts: [],
  /** Answers a POST in the server's place, unless it returns nothing. */
  intercept: jest.fn(),
};

axios.defaults.adapter = async ({ method, url, data, headers }) => {
  const path = url.replace(/.*\/v1/, '');
  if (method !== 'post') return noSignal();
  const body = typeof data === 'string' ? JSON.parse(data) : data.getParts()[0];
  const post = { path, body, headers };
  server.posts.push(post);
  return (
    (await server.intercept(post)) ??
    reply(
      200,
      path.endsWith('/photos')
        ? { photoKeys: ['key'] }
        : { ...body, ticket: 'R-100001', status: 'sent', photoKeys: [] },
    )
  );
};

beforeEach(() => {
  server.posts.length = 0;
  server.intercept.mockReset();
  files.clear();
});
