// What Webpay Plus's messages mean for a payment.
import type { GatewayReport, GatewayReturn } from './schemas';

export const RETURN_PATH = '/pay/return';

/** Where the server sends the browser once the gateway is done with it, whatever the result. */
export const DONE_PATH = '/pay/done';

export type ReturnKind = 'returned' | 'cancelled' | 'formError' | 'timedOut';

export function kindOfReturn(given: GatewayReturn): ReturnKind | undefined {
  if (given.token_ws) return given.TBK_TOKEN ? 'formError' : 'returned';
  if (given.TBK_TOKEN) return 'cancelled';
  // Everyone who shares the service can see the order, so it proves nothing alone.
  return given.TBK_ORDEN_COMPRA && given.TBK_ID_SESION ? 'timedOut' : undefined;
}

/** `open` means that the gateway has neither charged nor refused. */
export type Verdict = 'charged' | 'declined' | 'mismatch' | 'open';

const UNCHARGED_FOR_GOOD = ['FAILED', 'REVERSED', 'NULLIFIED'];

/** The verdict, or nothing when the report leaves it unclear whether money moved. */
export function judgeReport(
  report: GatewayReport,
  ours: { amountClp: number; buyOrder: string },
): Verdict | undefined {
  const { status, response_code: code } = report;
  if (UNCHARGED_FOR_GOOD.includes(status) || (code ?? 0) !== 0)
    return 'declined';
  if (status === 'INITIALIZED') return 'open';
  if (status !== 'AUTHORIZED' || code !== 0) return undefined;
  return report.amount === ours.amountClp && report.buy_order === ours.buyOrder
    ? 'charged'
    : 'mismatch';
}
