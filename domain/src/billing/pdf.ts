import type { BillRecord } from './records';

export const MAX_PDF_BYTES = 10 * 1024 * 1024;

/** Readers look this far from the end for a PDF's closing mark. */
export const PDF_EDGE_BYTES = 1024;

/** Judges a file by its first and last bytes. A download that was cut has no closing mark. */
export function isWholePdf(
  head: ArrayLike<number>,
  tail: ArrayLike<number>,
): boolean {
  const text = (bytes: ArrayLike<number>): string =>
    String.fromCharCode(...Array.from(bytes));
  return text(head).startsWith('%PDF-') && text(tail).includes('%%EOF');
}

export function holdsWholePdf(bytes: Uint8Array): boolean {
  return isWholePdf(
    bytes.subarray(0, PDF_EDGE_BYTES),
    bytes.subarray(-PDF_EDGE_BYTES),
  );
}

/** `boleta-1234567-4-2026-01.pdf`. The bill's id stays out, since it may hold any character. */
export function pdfFileName({
  serviceNumber,
  period,
}: Pick<BillRecord, 'serviceNumber' | 'period'>): string {
  return `boleta-${serviceNumber}-${period}.pdf`;
}
