import type { BillRecord } from '@electricity-bill/domain/billing/records';
import { sum } from '@electricity-bill/domain/core/numbers';
import { addDays, addMonths } from '@electricity-bill/domain/core/time';

const line = (label: string, amountClp: number) => ({ label, amountClp });

/** The figures of a Santiago household's bill. */
export const januaryBill = (serviceNumber: string): BillRecord => ({
  id: `${serviceNumber}_enero`,
  serviceNumber,
  period: '2026-01',
  issueDate: '2026-02-02',
  dueDate: '2026-02-17',
  periodStart: '2025-12-30',
  periodEnd: '2026-01-29',
  nextReadingDate: '2026-02-26',
  readingPrev: 50_546,
  readingCurr: 51_051,
  meterConstant: 1,
  readingKind: 'actual',
  kwh: 505,
  amountClp: 122_060,
  previousBalanceClp: 0,
  vat: { netClp: 101_327, vatClp: 19_252, exemptClp: 1481 },
  lines: [
    line('Administración del servicio', 708),
    line('Electricidad Consumida (505kWh)', 111_824),
    line('Transporte de electricidad', 8479),
    line('Cargo Fondo de Estabilización Ley 21.472', 1049),
  ],
});

/** The figures of a bill with arrears, payment plans and no readings. */
export const arrearsBill = (serviceNumber: string): BillRecord => ({
  id: `${serviceNumber}_deuda`,
  serviceNumber,
  period: '2023-11',
  issueDate: '2023-11-26',
  dueDate: '2023-12-11',
  periodStart: '2023-10-13',
  periodEnd: '2023-11-15',
  kwh: 558,
  amountClp: 159_000,
  previousBalanceClp: 243_500,
  vat: { netClp: 86_341, vatClp: 16_405, exemptClp: 56_254 },
  lines: [
    line('Administración del Servicio', 1655),
    line('Transporte de Electricidad', 11_140),
    line('Electricidad Consumida (558 kWh)', 82_941),
    line('Cargo por Servicio Público', 391),
    line('Cargo Fondo de Estabilización Ley 21.472', 452),
    line('Convenio de Pago CNR (2/24)', 16_200),
    line('Convenio de Pago Energía (19/24)', 39_170),
    line('Ajuste para facilitar el pago en efectivo, mes actual', -17),
    line('Ajuste para facilitar el pago en efectivo, mes anterior', 11),
    line('Interés por mora Energía', 6864),
    line('Interés por mora Energía', 47),
    line('Cargo Pago Fuera Plazo', 146),
  ],
});

const priced = (label: string, quantity: number, unitPriceClp: number) => ({
  label,
  quantity,
  unitPriceClp,
  amountClp: Math.round(quantity * unitPriceClp),
});

/** Right monthly bills with every field and eight lines, oldest first. No two are alike. */
export function fullBills(
  serviceNumber: string,
  firstPeriod: string,
  count: number,
): BillRecord[] {
  let reading = 18_204;
  let readOn = addDays(`${firstPeriod}-01`, -3);
  return Array.from({ length: count }, (_, month) => {
    const period = addMonths(firstPeriod, month);
    const kwh = Math.round(
      240 + 90 * Math.sin(month / 1.9) + ((month * 37) % 23),
    );
    const lines = [
      line('Administración del servicio', 1012 + month * 3),
      priced(
        `Electricidad consumida (${kwh} kWh)`,
        kwh,
        (19_043 + month * 61) / 100,
      ),
      priced('Transporte de electricidad', kwh, (1679 + month * 7) / 100),
      priced('Cargo por servicio público', kwh, 0.75),
      line('Arriendo de medidor', 480 + month),
      line('Subsidio eléctrico', -5045),
      line('Interés por mora', 40 + ((month * 131) % 400)),
      line(
        'Ajuste para facilitar el pago en efectivo, mes actual',
        -1 - ((month * 17) % 49),
      ),
    ];
    const amountClp = sum(lines.map(each => each.amountClp));
    const netClp = Math.round((amountClp + 5045) / 1.19);
    const vatClp = Math.round(netClp * 0.19);
    const [readingPrev, periodStart] = [reading, readOn];
    reading += kwh;
    readOn = `${period}-${25 + ((month * 7) % 4)}`;
    return {
      id: `${serviceNumber}_${period}`,
      serviceNumber,
      period,
      issueDate: addDays(readOn, 4),
      dueDate: addDays(readOn, 19),
      periodStart,
      periodEnd: readOn,
      nextReadingDate: addDays(readOn, 30),
      readingPrev,
      readingCurr: reading,
      readingKind: 'actual',
      meterConstant: 1,
      meterDigits: 5,
      kwh,
      amountClp,
      previousBalanceClp: 0,
      vat: { netClp, vatClp, exemptClp: amountClp - netClp - vatClp },
      lines,
    };
  });
}
