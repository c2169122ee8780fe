import { DAY, HOUR, MINUTE } from '@electricity-bill/domain/core/time';
import { sendNoticeMail } from '@electricity-bill/server/notifications/mail';
import { claim } from '@electricity-bill/server/notifications/mailQueue';
import { noticeMail } from '@electricity-bill/server/notifications/tables';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, POSTGRES } from '../../support/database';
import type { Customer } from '../../support/driver';
import {
  general,
  openStream,
  startTwin,
  tell,
} from '../../support/notifications';
import { useWorld } from '../../support/useWorld';
import { startWorld } from '../../support/world';

const world = await useWorld();
const { context } = world;
const { mailBox } = world.sandbox;

function cut(interruptionId: string, startsIn = 3 * DAY) {
  const startsAt = context.now() + startsIn;
  const endsAt = startsAt + HOUR;
  return { kind: 'cutAnnounced', interruptionId, startsAt, endsAt } as const;
}

const fault = (interruptionId: string) =>
  ({
    kind: 'faultPublished',
    interruptionId,
    startsAt: context.now(),
  }) as const;

async function headlines({ email }: Customer) {
  return (await world.mailTo(email))
    .filter(mail => mail.subject.includes('·'))
    .map(mail => mail.subject.split(' · ')[0]);
}

async function addCrowd(serviceNumber: string, size: number, { db } = context) {
  await db.execute(sql`
    with crowd as (
      insert into users (email, created_at)
      select 'vecino' || n || '@example.com', now() from generate_series(1, ${size}::int) n returning id)
    insert into links (user_id, service_number, linked_at) select id, ${serviceNumber}, now() from crowd`);
}

test("a cut's notices are mailed by preference, as plain text", async () => {
  const service = await world.addService({ serviceNumber: '123456-0' });
  const [ana, noMail, noCuts] = [
    await world.signIn([service]),
    await world.signIn([service]),
    await world.signIn([service]),
  ];
  await ana.patch(`/services/${service}`, {
    alias: '<b>Casa</b>\nBcc: x@y.cl',
  });
  await noMail.patch('/notifications/preferences', { email: false });
  await noCuts.patch('/notifications/preferences', {
    types: { scheduledCut: false },
  });

  await tell(context, service, cut('C-1'));
  await tell(context, service, general('never mailed'));
  await ana.get('/notifications');

  const [mail] = await world.mailTo(ana.email);
  expect(mail.subject).toBe('Corte programado · <b>Casa</b> Bcc: x@y.cl');
  expect(mail.text).toContain('600 123 4567');
  expect(mail.text).not.toMatch(/\b\d{6}\b/);
  expect(await headlines(ana)).toEqual(['Corte programado']);
  expect(await headlines(noMail)).toEqual([]);
  expect(await headlines(noCuts)).toEqual([]);
  expect(mailBox.list('x@y.cl')).toEqual([]);
});

test('a running fault is mailed after 5 minutes to whoever has not collected it', async () => {
  const service = await world.addService();
  const customers = [];
  for (let n = 0; n < 5; n++) customers.push(await world.signIn([service]));
  const [away, synced, streamed, unseen, deadWatcher] = customers;
  const streams = [
    await openStream(streamed),
    await openStream(deadWatcher, { watch: true }),
  ];

  await tell(context, service, fault('brief'));
  await tell(context, service, fault('running'));
  await tell(context, service, {
    kind: 'restored',
    interruptionId: 'brief',
    restoredAt: context.now(),
    anotherContinues: true,
  });
  await synced.get('/notifications');
  await unseen.get('/notifications?collect=false');
  for (const stream of streams)
    await stream.until(3).then(() => stream.close());

  await world.advanceClock(4 * MINUTE);
  expect(await headlines(away)).toEqual([]);
  await world.advanceClock(MINUTE);
  await world.advanceClock(HOUR);
  const mailed = ['Falla en tu sector'];
  expect(await Promise.all(customers.map(headlines))).toEqual([
    mailed,
    [],
    [],
    mailed,
    mailed,
  ]);
});

test('mail outlasts an outage, unless it is out of date by then', async () => {
  const service = await world.addService();
  const customer = await world.signIn([service]);
  mailBox.down = true;
  await tell(context, service, cut('over', HOUR));
  await tell(context, service, cut('cancelled'));
  await tell(context, service, { ...cut('cancelled'), kind: 'cutCancelled' });
  await tell(context, service, { ...cut('coming'), urgent: true });
  await world.advanceClock(DAY);
  expect(await headlines(customer)).toEqual([]);

  mailBox.down = false;
  expect((await headlines(customer)).toSorted()).toEqual([
    'Corte cancelado',
    'Corte programado urgente',
  ]);
  expect(await context.db.$count(noticeMail)).toBe(0);
  expect(world.logs.join()).not.toContain(customer.email);
});

test('one refused letter waits, or is dropped, without holding up the rest', async () => {
  const service = await world.addService();
  const [full, unknown, fine] = [
    await world.signIn([service]),
    await world.signIn([service]),
    await world.signIn([service]),
  ];
  const replies = { [full.email]: 452, [unknown.email]: 550 };
  const { notices } = context.mailers;
  const sendMail = notices.sendMail.bind(notices);
  const refusing = vi
    .spyOn(notices, 'sendMail')
    .mockImplementation((mail: any) =>
      replies[mail.to]
        ? Promise.reject({ command: 'RCPT TO', responseCode: replies[mail.to] })
        : sendMail(mail),
    );
  onTestFinished(() => refusing.mockRestore());

  await tell(context, service, cut('C-1'));
  expect(await headlines(fine)).toEqual(['Corte programado']);
  await world.settle();
  expect(refusing).toHaveBeenCalledTimes(3);

  refusing.mockRestore();
  await context.db.update(noticeMail).set({ nextTryAt: 0 });
  expect(await headlines(full)).toEqual(['Corte programado']);
  expect(await headlines(unknown)).toEqual([]);
});

test('a letter claimed by an instance that died goes when its lease ends', async () => {
  const service = await world.addService();
  const customer = await world.signIn([service]);
  mailBox.down = true;
  await tell(context, service, cut('C-1'));
  await world.settle();
  expect(await claim(context, 10)).toHaveLength(1);

  mailBox.down = false;
  expect(await headlines(customer)).toEqual([]);
  await context.db.update(noticeMail).set({ nextTryAt: 0 });
  expect(await headlines(customer)).toEqual(['Corte programado']);
});

test('a sign-in code goes ahead of a paced backlog', async () => {
  const { settings } = context;
  const usualPace = settings.NOTICE_MAILS_PER_SECOND;
  settings.NOTICE_MAILS_PER_SECOND = 5;
  onTestFinished(async () => {
    settings.NOTICE_MAILS_PER_SECOND = usualPace;
    await context.db.execute(sql`delete from mailings`);
    await context.db.delete(noticeMail);
  });
  const service = await world.addService();
  await addCrowd(service, 2000);
  await tell(context, service, cut('C-1'));
  const patience = { timeout: 10_000 };
  await expect.poll(() => mailBox.list(), patience).not.toEqual([]);

  await world.guest.post('/auth/codes', { email: 'late@example.com' });
  await expect
    .poll(() => mailBox.list('late@example.com'), patience)
    .toHaveLength(1);
  expect(mailBox.list().length).toBeLessThan(200);
});

test.runIf(POSTGRES)('two instances never both send a letter', async () => {
  const twin = await startTwin(context);
  onTestFinished(() => twin.close());
  const service = await world.addService();
  await addCrowd(service, 120);

  await tell(context, service, cut('C-1'));
  twin.context.worker.wake(sendNoticeMail);
  await Promise.all([world.settle(), twin.context.worker.idle()]);

  const recipients = mailBox.list().map(mail => mail.to);
  expect(recipients).toHaveLength(120);
  expect(new Set(recipients).size).toBe(120);
});

test.runIf(POSTGRES)(
  'a restart in the middle of a mailing loses and repeats nothing',
  async () => {
    const database = await createDatabase();
    const first = await startWorld({ env: database.env });
    const service = await first.addService();
    await addCrowd(service, 60, first.context);
    await tell(first.context, service, cut('C-1'));
    await expect
      .poll(() => first.sandbox.mailBox.list(), {
        interval: 1,
        timeout: 10_000,
      })
      .not.toEqual([]);
    await first.close();

    const second = await startWorld({ env: database.env });
    onTestFinished(() => second.close().then(database.drop));
    await second.settle();

    const recipients = [first, second].flatMap(({ sandbox }) =>
      sandbox.mailBox.list().map(mail => mail.to),
    );
    expect(recipients).toHaveLength(60);
    expect(new Set(recipients).size).toBe(60);
  },
);
