import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { aBillDueIn } from '../../support/bills';
import { Client } from '../../support/client';
import { COMPANY } from '../../support/driver';
import { readPdf } from '../../support/pdf';
import { publishCut } from '../../support/supply';
import { useWorld } from '../../support/useWorld';

const world = await useWorld();

const MARKUP = `<b>"a"</b> ') Tj $& {{x}}`;
const HEADER = 'a\r\nBcc: otro@example.com\r\n.\r\n';

test('text stays text in mail, and adds no recipient', async () => {
  const n = await world.addService({ address: `${HEADER}Calle` });
  await world.load('companies', [{ ...COMPANY, name: `${HEADER}Luz` }]);
  const customer = await world.signIn([n]);
  await customer.patch(`/services/${n}`, { alias: MARKUP });
  world.sandbox.mailBox.empty();
  await publishCut(world, [n], { message: HEADER + MARKUP });

  const mails = world.sandbox.mailBox.list();
  expect(mails.map(mail => mail.to)).toEqual([customer.email]);
  expect(mails[0].text).toContain(MARKUP);
  expect(mails[0].text).toContain('Bcc: otro@example.com');
  for (const email of [`a@example.com\r\nBcc: b@example.com`, 'a@b.cl, c@d.cl'])
    expect(await world.guest.outcome('POST', '/auth/codes', { email })).toBe(
      '400 INVALID_INPUT',
    );
});

test("text stays text in a bill's PDF, and out of its headers", async () => {
  const n = await world.addService({ address: MARKUP });
  const label = `${MARKUP} \\ endstream`;
  const bill = aBillDueIn(n, 10, {
    id: `${HEADER}"; filename="b`,
    lines: [{ label, amountClp: 1000 }],
  });
  await world.load('bills', [bill]);
  const customer = await world.signIn([n]);
  const { bytes, headers } = await customer.send(
    'GET',
    `/bills/${encodeURIComponent(bill.id)}/pdf`,
  );

  expect((await readPdf(bytes)).text).toContain(label);
  expect(headers.get('content-disposition')).toMatch(
    /^inline; filename="[\w.-]+"$/,
  );
  expect(headers.has('bcc')).toBe(false);
});

test("the gateway's pages repeat no markup, and a refusal is never taken for a page", async () => {
  const browser = new Client(world.url);
  const sent = encodeURIComponent(MARKUP);
  for (const path of [
    `/pay/${sent}`,
    `/pay/return?token_ws=${sent}&TBK_ORDEN_COMPRA=${sent}`,
    `/pay/done?${sent}`,
  ]) {
    const { bytes, headers } = await browser.send('GET', path);
    expect(headers.get('content-type')).toContain('text/html');
    expect(String(bytes)).not.toContain('<b>');
  }
  const { status, headers } = await browser.send('GET', `/v1/bills/%${sent}`);
  expect([status, headers.get('content-type')]).toEqual([
    400,
    'application/json; charset=utf-8',
  ]);
});

test('the demo panel has no way to turn text into markup', () => {
  const scripts = readdirSync('sandbox/panel').filter(name =>
    name.endsWith('.js'),
  );
  expect(scripts).toContain('mail.js');
  for (const name of scripts) {
    expect(readFileSync(`sandbox/panel/${name}`, 'utf8'), name).not.toMatch(
      /HTML|srcdoc|document\.write|DOMParser|ContextualFragment|eval\(/,
    );
  }
});
