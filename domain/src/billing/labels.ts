import { fold } from '../core/text';
import type { BillLine, LineKind } from './records';

/**
 * The usual labels of a Chilean bill, matched once folded. The first match wins, so what is
 * not a charge for supply comes first: "Interés por mora Energía" is interest, not energy.
 */
const TOPICS = [
  ['subsidy', 'other', /subsidio/],
  ['compensation', 'other', /compensaci/],
  ['interest', 'other', /\binteres(es)?\b|\bmora\b/],
  ['lateFee', 'other', /fuera (de )?plazo/],
  ['instalment', 'other', /convenio|\bcuotas?\b|repactaci|prorrateo/],
  ['rounding', 'other', /sencillo|redondeo|ajuste.*(efectivo|mes a)/],
  ['unmetered', 'other', /\bcnr\b|no registrad/],
  [
    'estimateRefund',
    'other',
    /(abono|devolucion|descuento).*(provisori|estimad)/,
  ],
  ['recalculation', 'other', /reliquidaci|refacturaci|\bajuste/],
  ['injection', 'other', /inyec|net ?billing|excedente/],
  ['discount', 'other', /descuento|\babono|devolucion|bonificaci/],
  ['reconnection', 'other', /\bcorte\b|reposicion|reconexion/],
  ['powerFactor', 'other', /factor de potencia/],
  ['commonAreas', 'other', /servicios? comun|espacios comunes/],
  ['insurance', 'other', /\bseguro|asistencia/],
  ['donation', 'other', /donacion|bomberos/],
  ['administration', 'fixed', /administracion (del? )?servicio|cargo fijo/],
  ['meterRent', 'fixed', /arriendo.*(medidor|equipo)/],
  ['stabilisation', 'energy', /fondo (de )?estabilizacion/],
  ['publicService', 'energy', /servicio publico/],
  ['transport', 'energy', /transporte|transmision/],
  ['winterExcess', 'energy', /(adicional|limite).*invierno/],
  ['capacity', 'energy', /compras? de potencia|potencia base/],
  ['demand', 'other', /demanda|potencia contratada/],
  [
    'consumption',
    'energy',
    /(electricidad|energia) consumida|cargo por energia|^energia( base)?($| ?\()|^consumo de (energia|electricidad)/,
  ],
  ['vat', 'tax', /^i\.?v\.?a\b|^impuesto al valor agregado/],
] as const satisfies readonly (readonly [string, LineKind, RegExp])[];

type Entry = (typeof TOPICS)[number];
export type LineTopic = Entry[0];

interface KnownLabel {
  topic?: LineTopic;
  kind: LineKind;
  /** The label without the quantity or instalment number that changes every month. */
  name: string;
  /** The same for every way of writing the name. */
  key: string;
}

// A company prints a few dozen labels, and a page of bills reads each hundreds of times.
const knownLabels = new Map<string, KnownLabel>();
const MAX_KNOWN_LABELS = 5000;

const COUNTER = /\([^()]*\d[^()]*\)|\b\d+ ?(\/|de) ?\d+\b/g;

export function readLabel(label: string): KnownLabel {
  let known = knownLabels.get(label);
  if (!known) {
    const folded = fold(label);
    const entry = TOPICS.find(([, , pattern]) => pattern.test(folded));
    const name =
      label.replace(COUNTER, '').replace(/\s+/g, ' ').trim() || label;
    known = {
      topic: entry?.[0],
      kind: entry?.[1] ?? 'other',
      name,
      key: fold(name),
    };
    if (knownLabels.size >= MAX_KNOWN_LABELS) knownLabels.clear();
    knownLabels.set(label, known);
  }
  return known;
}

export function kindOf(line: BillLine): LineKind {
  return line.kind ?? readLabel(line.label).kind;
}
