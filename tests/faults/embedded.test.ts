import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { aPayment } from '../support/bills';
import { Client } from '../support/client';
import { POSTGRES } from '../support/database';
import { Driver, HOLDER } from '../support/driver';
import { startInstance } from '../support/instances';
import { useWorld } from '../support/useWorld';
import { codeMailedTo, PATIENCE, scratchFolder, until } from './support';

const world = await useWorld();
const KILLS = 20;
const BATCH = 5;

describe.runIf(!POSTGRES)('the embedded server', () => {
  test(
    'killed in its first start and 20 times while writing, loses and doubles nothing',
    { timeout: 3 * PATIENCE.timeout },
    async () => {
      const DATA_DIR = scratchFolder();
      const abort = new AbortController();
      const halfMade = startInstance(world, { DATA_DIR }, abort.signal);
      await until(
        () =>
          ['database', 'database.new'].some(name =>
            existsSync(path.join(DATA_DIR, name, 'PG_VERSION')),
          ),
        1,
      );
      abort.abort();
      await expect(halfMade).rejects.toThrow('did not start');

      let server = await startInstance(world, { DATA_DIR });
      await expect(startInstance(world, { DATA_DIR })).rejects.toThrow(
        `Another server is using ${DATA_DIR}`,
      );
      const driver = Object.assign(new Driver(server.url), {
        office: server.office,
      });
      const n = await driver.addService();
      const email = 'ana@example.com';
      await driver.guest.post('/auth/codes', { email });
      const code = await codeMailedTo(world, email);
      const { token } = await driver.guest.post('/auth/tokens', {
        email,
        code,
      });
      const customer = new Client(driver.guest.base, token);
      await customer.post('/services', { serviceNumber: n, holderId: HOLDER });

      let sent = 0;
      const unanswered: object[][] = [];
      /** Sends batches until the server dies. Only one that got no answer is ever sent again. */
      async function write(answered: () => void) {
        for (;;) {
          const batch =
            unanswered.pop() ??
            Array.from({ length: BATCH }, () =>
              aPayment(n, 1000, { id: `caja-${++sent}` }),
            );
          const reply = await server.office
            .send('POST', '/payments', batch)
            .catch(() => undefined);
          if (!reply) return unanswered.push(batch);
          expect(reply.body).toEqual({ accepted: BATCH, rejected: [] });
          answered();
        }
      }
      for (let kill = 0; kill < KILLS; kill++) {
        let left = 4 + (kill % 5);
        const answered = () => --left === 0 && server.kill();
        await Promise.all([write(answered), write(answered), write(answered)]);
        await server.kill();
        expect(left).toBeLessThanOrEqual(0);
        server = await startInstance(world, { DATA_DIR });
      }

      await server.office.post('/payments', unanswered.flat());
      const phone = server.as(customer);
      expect(await phone.all(`/services/${n}/payments`)).toHaveLength(sent);
      expect(await phone.all('/services')).toMatchObject([
        { creditClp: sent * 1000 },
      ]);
    },
  );
});
