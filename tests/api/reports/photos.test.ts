import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import {
  newReport,
  noisyPicture,
  photoForm,
  plainPicture,
} from '../../support/reports';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();
afterEach(() => vi.restoreAllMocks());

const MEGABYTE = 1024 * 1024;
const jpeg = (colour?: string) => plainPicture(colour).jpeg().toBuffer();

async function reported() {
  const service = await world.addService();
  const ana = await world.signIn([service]);
  const { id } = await ana.post('/reports', newReport(service));
  const path = `/reports/${id}/photos`;
  return {
    service,
    ana,
    path,
    upload: async (bytes: Buffer): Promise<string[]> =>
      (await ana.post(path, photoForm(bytes))).photoKeys,
    outcome: (bytes: Buffer | string) =>
      ana.outcome('POST', path, photoForm(bytes)),
    read: async (key: string) =>
      (await world.office.send('GET', `${path}/${key}`)).bytes,
  };
}

test('a photo is kept upright, without its metadata or anything appended', async () => {
  const { upload, read, path } = await reported();
  const { checkpoint } = await world.office.get('/reports');
  const original = await plainPicture()
    .withExif({ IFD0: { Artist: 'SECRETO' }, IFD3: { GPSLatitudeRef: 'S' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(original.includes('SECRETO')).toBe(true);

  const photoKeys = await upload(
    Buffer.concat([original, Buffer.from('SECRETO')]),
  );
  const stored = await read(photoKeys[0]);
  const { width, height, format, exif, orientation } =
    await sharp(stored).metadata();
  expect({ width, height, format, exif, orientation }).toEqual({
    width: 30,
    height: 40,
    format: 'jpeg',
  });
  expect(stored.includes('SECRETO')).toBe(false);
  expect(await world.office.all(`/reports?since=${checkpoint}`)).toMatchObject([
    { photoKeys },
  ]);
  expect(await world.office.outcome('GET', `${path}/..%2F..%2Flock`)).toBe(
    '404 NOT_FOUND',
  );
});

test('a photo is judged by its content and its size', async () => {
  const { ana, path, outcome } = await reported();
  const whole = await noisyPicture(200, 200).jpeg().toBuffer();
  const padded = (size: number) => Buffer.concat([whole], size);
  for (const notAPhoto of [
    '',
    'hola',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    await plainPicture().webp().toBuffer(),
    await plainPicture().gif().toBuffer(),
    whole.subarray(0, 20),
    whole.subarray(0, whole.length / 2),
  ]) {
    expect(await outcome(notAPhoto)).toBe('400 INVALID_INPUT');
  }
  expect(await outcome(padded(MEGABYTE + 1))).toBe('413 TOO_LARGE');
  expect(await outcome(padded(6 * MEGABYTE))).toBe('413 TOO_LARGE');
  expect(
    await outcome(await plainPicture('red', 4200, 4200).png().toBuffer()),
  ).toBe('413 TOO_LARGE');
  expect(await ana.outcome('POST', path, photoForm(whole, 'file'))).toBe(
    '400 INVALID_INPUT',
  );
  expect(await ana.outcome('POST', path, { photo: 'x' })).toBe(
    '400 INVALID_INPUT',
  );
  const cutShort =
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
  for (const type of [
    'multipart/form-data; boundary=b',
    'multipart/form-data',
  ]) {
    expect(
      (
        await ana.send('POST', path, Buffer.from(cutShort), {
          'content-type': type,
        })
      ).status,
    ).toBe(400);
  }
  expect((await ana.all('/reports'))[0].photoKeys).toEqual([]);

  expect(await outcome(padded(MEGABYTE))).toBe('200');
  expect(await outcome(await plainPicture().png().toBuffer())).toBe('200');
});

test('what is stored stays within 1,600 px and 1 MB', async () => {
  const { upload, read } = await reported();
  await upload(await plainPicture('blue', 4000, 3000).jpeg().toBuffer());
  const [large, noisy] = await upload(
    await noisyPicture(1600, 1600).jpeg({ quality: 40 }).toBuffer(),
  );
  expect(await sharp(await read(large)).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });
  expect((await read(noisy)).length).toBeLessThanOrEqual(1_000_000);
});

test('the same photo is stored once, and a report takes three, also when they race', async () => {
  const { ana, upload, outcome } = await reported();
  const files = async () =>
    [
      ...(await world.context.files.listAll('photos', { recursive: true }))
        .objects,
    ].length;
  await upload(await jpeg());
  const before = await files();
  const blue = await jpeg('blue');
  const [keys, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => upload(blue)),
  );
  expect(keys).toHaveLength(2);
  expect(repeats).toEqual([keys, keys]);

  const others = await Promise.all(['green', 'white'].map(jpeg));
  expect((await Promise.all(others.map(outcome))).sort()).toEqual([
    '200',
    '400 INVALID_INPUT',
  ]);
  expect(await upload(blue)).toEqual((await ana.all('/reports'))[0].photoKeys);
  expect(await files()).toBe(before + 2);
});

test('a housemate cannot add to a report', async () => {
  const { service, path } = await reported();
  const beto = await world.signIn([service]);
  expect(await beto.outcome('POST', path, photoForm(await jpeg()))).toBe(
    '404 NOT_FOUND',
  );
});

test('while the file store is down, no photo is acknowledged and the text still goes in', async () => {
  const put = vi
    .spyOn(world.context.files, 'put')
    .mockRejectedValue(new Error('down'));
  const { ana, upload, outcome, read } = await reported();
  expect(await outcome(await jpeg())).toBe('503 UNAVAILABLE');
  expect(await ana.all('/reports')).toMatchObject([{ photoKeys: [] }]);

  put.mockRestore();
  const [key] = await upload(await jpeg());
  expect((await sharp(await read(key)).metadata()).width).toBe(40);
});
