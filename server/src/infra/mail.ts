import { SECOND } from '@electricity-bill/domain/core/time';
import { createTransport, type Transporter } from 'nodemailer';
import type { Settings } from './settings';

export const MAIL_TIMEOUT = 20 * SECOND;

/** A pool of SMTP connections. Each kind of mail has its own, so that none waits for another. */
export function createMailer(settings: Settings): Transporter {
  return createTransport(
    {
      url: settings.SMTP_URL,
      pool: true,
      connectionTimeout: MAIL_TIMEOUT,
      greetingTimeout: MAIL_TIMEOUT,
      socketTimeout: MAIL_TIMEOUT,
    },
    { from: settings.MAIL_FROM },
  );
}

/** The mail server will never take mail for this address, so trying again is pointless. */
export function isBadRecipient(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}
