import { describe, expect, it } from 'vitest';
import { sum } from '../core/numbers';
import { analyseBill } from './analysis';
import { explainChange } from './explanation';
import { historyStrip } from './history';
import { kindOf } from './labels';
import { formatLineRate } from './lines';
import { formatSubtraction, meteringOf } from './readings';
import type { BillRecord } from './records';

const line = (label: string, amountClp: number) => ({ label, amountClp });

function bill(period: string, fields: Partial<BillRecord> = {}): BillRecord {
  const { kwh = 200, lines = [line('Electricidad consumida', kwh * 220)] } =
    fields;
  return {
    id: period,
    serviceNumber: '1234567-4',
    period,
    issueDate: `${period}-10`,
    dueDate: `${period}-25`,
    amountClp: sum(lines.map(each => each.amountClp)),
    kwh,
    lines,
    ...fields,
  };
}

const read = (
  period: string,
  readingPrev: number,
  readingCurr: number,
  fields: Partial<BillRecord> = {},
) =>
  bill(period, {
    readingPrev,
    readingCurr,
    kwh: readingCurr - readingPrev,
    ...fields,
  });
const ESTIMATED = { readingKind: 'estimated' } as const;

const codes = (now: BillRecord, ...earlier: BillRecord[]) =>
  analyseBill(now, earlier).findings.map(finding => finding.code);
const parts = (now: BillRecord, earlier: BillRecord) =>
  Object.fromEntries(
    analyseBill(now, [earlier]).comparison.previous!.parts.map(part => [
      part.cause,
      part.amountClp,
    ]),
  );
function explain(now: BillRecord, ...earlier: BillRecord[]) {
  const analysed = { ...now, ...analyseBill(now, earlier) };
  return explainChange(analysed, analysed.comparison.previous!);
}

describe('line items', () => {
  it.each([
    ['ELECTRICIDAD  CONSUMIDA (505kWh)', 'energy'],
    ['Transporte de electricidad', 'energy'],
    ['cargo por servicio publico', 'energy'],
    ['Cargo Fondo de Estabilización Ley 21.472', 'energy'],
    ['ADMINISTRACION DEL SERVICIO', 'fixed'],
    ['Arriendo de medidor', 'fixed'],
    ['IVA 19%', 'tax'],
    ['Subsidio a la electricidad consumida', 'other'],
    ['Compensación por transporte', 'other'],
    ['Interés por mora Energía', 'other'],
    ['Convenio de Pago Energía (19/24)', 'other'],
    ['Ajuste para facilitar el pago en efectivo', 'other'],
    ['Iván, visita técnica', 'other'],
    ['constructor', 'other'],
  ])('classes "%s" as %s', (label, kind) => {
    expect(kindOf(line(label, 1))).toBe(kind);
  });

  it("prefers the back office's kind to the label", () => {
    const lines = [
      { ...line('Transporte', 100), kind: 'tax' as const },
      line('Transporte', 7),
    ];
    expect(analyseBill(bill('2026-01', { lines }), []).groups).toEqual({
      energy: 7,
      fixed: 0,
      tax: 100,
      other: 0,
    });
  });

  it('writes a rate with the decimals that the price was given with', () => {
    const rate = { quantity: 1505, unitPriceClp: 221.434 };
    expect(
      formatLineRate({ ...line('Electricidad consumida', 0), ...rate }),
    ).toBe('1.505 kWh × $221,434');
    expect(
      formatLineRate({
        ...line('Arriendo de medidor', 0),
        quantity: 2,
        unitPriceClp: 500,
      }),
    ).toBe('2 × $500');
  });
});

describe('why a bill changed', () => {
  const before = bill('2026-01', {
    periodStart: '2026-01-01',
    periodEnd: '2026-01-31',
  });
  const now = bill('2026-02', {
    periodStart: '2026-01-31',
    periodEnd: '2026-03-05',
    kwh: 264,
    lines: [
      line('Electricidad consumida', 264 * 230),
      line('Subsidio eléctrico', -5045),
    ],
  });

  it('splits the difference by cause, and names the largest', () => {
    expect(parts(now, before)).toEqual({
      days: 4400,
      use: 9680,
      price: 2640,
      fixed: 0,
      tax: 0,
      other: -5045,
    });
    const { main, parts: shown } = explain(now, before);
    expect(main).toEqual({ cause: 'use', amountClp: 9680 });
    expect(shown.at(-1)).toEqual({
      cause: 'other',
      label: 'Subsidio eléctrico',
      amountClp: -5045,
    });
  });

  it('folds days into use without both bills’ dates, and all energy into use at 0 kWh', () => {
    expect(parts(now, bill('2026-01'))).toMatchObject({
      days: 0,
      use: 14_080,
      price: 2640,
    });
    expect(parts(now, { ...before, kwh: 0 })).toMatchObject({
      days: 0,
      use: 16_720,
      price: 0,
    });
  });

  it('knows an instalment from one month to the next', () => {
    const withPlan = (period: string, label: string, amountClp: number) =>
      bill(period, { lines: [line(label, amountClp)] });
    expect(
      explain(
        withPlan('2026-02', 'Convenio de Pago (3/24)', 900),
        withPlan('2026-01', 'CONVENIO DE PAGO (2/24)', 800),
      ).parts,
    ).toEqual([{ cause: 'other', label: 'Convenio de Pago', amountClp: 100 }]);
  });

  it('compares with the latest earlier bill and with the same month last year', () => {
    const earlier = ['2025-11', '2025-03', '2025-02', '2025-01'].map(period =>
      bill(period),
    );
    const { comparison, history } = analyseBill(now, earlier);
    expect([comparison.previous?.billId, comparison.lastYear?.billId]).toEqual([
      '2025-11',
      '2025-02',
    ]);
    const strip = historyStrip(now.period, history);
    expect(strip.map(month => month.kwh ?? '-').join(' ')).toBe(
      '200 200 - - - - - - - 200 - - 264',
    );
  });

  it('never blames use for what a reading did', () => {
    const estimates = [bill('2026-02', ESTIMATED), bill('2026-01', ESTIMATED)];
    const catchUp = bill('2026-03', { kwh: 500 });
    expect(analyseBill(catchUp, estimates).catchUp).toEqual({
      periods: ['2026-01', '2026-02'],
      estimatedKwh: 400,
    });
    expect(explain(catchUp, ...estimates).main?.cause).toBe('catchUp');
    expect(explain(bill('2026-04'), catchUp, ...estimates).main?.cause).toBe(
      'earlierCatchUp',
    );
    expect(
      explain(bill('2026-02', { kwh: 90, ...ESTIMATED }), before).main?.cause,
    ).toBe('estimate');
    expect(explain(bill('2026-02', { kwh: 0 }), before).main?.cause).toBe(
      'noReading',
    );
    expect(explain(now, bill('2026-01', { kwh: 0 })).main?.cause).toBe(
      'earlierNoReading',
    );
  });
});

describe('the bill check', () => {
  it('claims only what it had the data for', () => {
    expect(analyseBill(bill('2026-01'), []).passedChecks).toEqual([]);
    expect(
      analyseBill(read('2026-01', 0, 9, ESTIMATED), []).passedChecks,
    ).toEqual([]);
    expect(
      analyseBill(read('2026-02', 9, 20), [read('2026-01', 0, 9)]).passedChecks,
    ).toEqual(['READINGS_MISMATCH', 'READING_GAP']);
  });

  it('gives both figures of a mismatch', () => {
    const wrong = read('2026-02', 1210, 1400, {
      kwh: 290,
      lines: [
        line('Cargo fijo', 700),
        {
          ...line('Electricidad consumida', 70_000),
          quantity: 290,
          unitPriceClp: 220,
        },
      ],
      vat: { netClp: 10_000, vatClp: 2000, exemptClp: 0 },
    });
    expect(analyseBill(wrong, [read('2026-01', 1000, 1200)]).findings).toEqual([
      { code: 'READINGS_MISMATCH', stated: 290, expected: 190 },
      { code: 'READING_GAP', stated: 1210, expected: 1200 },
      { code: 'LINE_MISMATCH', stated: 70_000, expected: 63_800, line: 1 },
      { code: 'VAT_MISMATCH', stated: 2000, expected: 1900 },
    ]);
  });

  const priced = (amountClp: number, unitPriceClp: number) => ({
    lines: [{ ...line('Transporte', amountClp), quantity: 200, unitPriceClp }],
  });
  const taxed = (vatClp: number) => ({
    vat: { netClp: 10_000, vatClp, exemptClp: 0 },
  });
  const dials = { readingPrev: 100, readingCurr: 110 };
  it.each([
    ['READINGS_MISMATCH', { ...dials, kwh: 11 }, { ...dials, kwh: 11.1 }],
    [
      'READINGS_MISMATCH',
      { ...dials, meterConstant: 40, kwh: 440 },
      { ...dials, meterConstant: 40, kwh: 441 },
    ],
    ['LINE_MISMATCH', priced(44_101, 220), priced(44_102, 220)],
    ['LINE_MISMATCH', priced(44_088, 220.43), priced(44_089, 220.43)],
    ['LINE_MISMATCH', priced(-16_000, 80), priced(-17_000, 80)],
    ['VAT_MISMATCH', taxed(1901), taxed(1898)],
  ])('raises %s just past its tolerance', (code, within, past) => {
    expect(codes(bill('2026-01', within))).toEqual([]);
    expect(codes(bill('2026-01', past))).toEqual([code]);
  });

  it('tells a rollover from a reading that went back', () => {
    const rolled = read('2026-01', 99_900, 105, { kwh: 205 });
    expect(codes(rolled)).toEqual([]);
    expect(formatSubtraction(meteringOf(rolled)!.runs[0]!)).toBe(
      '100.000 − 99.900 + 105',
    );
    expect(
      analyseBill(read('2026-01', 50_546, 50_041, { kwh: 505 }), []).findings,
    ).toEqual([{ code: 'READINGS_MISMATCH', stated: 505, expected: -505 }]);
  });

  it('raises no false alarm over a missing period or an unread meter', () => {
    const january = read('2026-01', 1000, 1200, { periodEnd: '2026-01-28' });
    expect(codes(read('2026-03', 1400, 1600), january)).toEqual([]);
    expect(
      codes(
        read('2026-02', 1400, 1600, { periodStart: '2026-02-27' }),
        january,
      ),
    ).toEqual([]);
    const unread = read('2026-02', 1200, 0, { kwh: 0 });
    expect(codes(unread, january)).toEqual([]);
    expect(codes(read('2026-03', 1200, 1600), unread, january)).toEqual([]);
  });

  it('still finds a gap before a two-month period', () => {
    const january = read('2026-01', 1000, 1200, { periodEnd: '2026-01-28' });
    expect(
      codes(
        read('2026-03', 1150, 1600, { periodStart: '2026-01-28' }),
        january,
      ),
    ).toEqual(['READING_GAP']);
  });
});
