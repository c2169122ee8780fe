import { formatPesos } from '../core/numbers';
import type { Explanation, Fault } from './facts';
import {
  day,
  estimateAhead,
  hours,
  moment,
  month,
  type Phrasebook,
  type Voice,
} from './phrases';

function explanation({ cause, message }: Explanation): string[] {
  return [cause ? `Motivo: ${cause}` : '', message ?? ''];
}

function outlook({ estimatedRestore }: Fault, voice: Voice): string {
  const estimate = estimateAhead(estimatedRestore, voice);
  return estimate
    ? `Reposición estimada: ${estimate}`
    : 'Estamos evaluando cuánto tardará la reposición';
}

export const spanish: Phrasebook = {
  cutAnnounced: (cut, voice) => [
    cut.urgent ? 'Corte programado urgente' : 'Corte programado',
    `Cortaremos la luz el ${hours(cut, voice)}`,
    ...explanation(cut),
  ],
  cutMoved: (cut, voice) => [
    cut.urgent
      ? 'Urgente: el corte cambió de horario'
      : 'El corte cambió de horario',
    `Nuevo horario: ${hours(cut, voice)}`,
    cut.previous && `Antes: ${hours(cut.previous, voice)}`,
    ...explanation(cut),
  ],
  cutCancelled: (cut, voice) => [
    'Corte cancelado',
    `Se canceló el corte del ${hours(cut, voice)}`,
  ],
  cutLeft: (cut, voice) => [
    'El corte ya no te afecta',
    `Tu servicio quedó fuera de la zona del corte del ${hours(cut, voice)}`,
  ],
  faultPublished: (fault, voice) => [
    fault.possible ? 'Posible falla' : 'Falla en tu sector',
    fault.possible
      ? `Revisamos una posible falla detectada el ${moment(fault.startsAt, voice)}`
      : `Una falla afecta tu suministro desde el ${moment(fault.startsAt, voice)}`,
    outlook(fault, voice),
    ...explanation(fault),
  ],
  faultConfirmed: (fault, voice) => [
    'Falla confirmada',
    `Confirmamos la falla que comenzó el ${moment(fault.startsAt, voice)}`,
    outlook(fault, voice),
    ...explanation(fault),
  ],
  faultWithdrawn: () => [
    'Aviso de falla retirado',
    'Retiramos el aviso de falla en tu sector',
    'Si estás sin luz, repórtalo',
  ],
  faultLeft: () => [
    'La falla no incluye tu servicio',
    'Tu servicio quedó fuera de la zona de esta falla',
    'Si estás sin luz, repórtalo',
  ],
  estimate: ({ estimatedRestore }, voice) => [
    'Nueva hora estimada',
    `Reposición estimada: ${moment(estimatedRestore, voice)}`,
  ],
  restored: ({ restoredAt, anotherContinues }, voice) =>
    anotherContinues
      ? [
          'Una interrupción reparada, otra continúa',
          `Reparamos una interrupción el ${moment(restoredAt, voice)}, pero otra sigue afectando tu servicio`,
        ]
      : [
          'Volvió la luz',
          `El suministro se restableció el ${moment(restoredAt, voice)}`,
          'Si sigues sin luz, repórtalo',
        ],
  overdue: (bill, voice) => [
    bill.day === 1 ? 'Boleta vencida' : 'Tu boleta sigue vencida',
    `Tu boleta de ${month(bill.period, voice)} venció el ${day(bill.dueDate, voice)}`,
    `Por pagar: ${formatPesos(bill.remainingClp)}`,
  ],
  newBill: (bill, voice) => [
    'Nueva boleta',
    `Tu boleta de ${month(bill.period, voice)} es de ${formatPesos(bill.amountClp)}`,
    bill.amountClp > 0
      ? `Vencimiento: ${day(bill.dueDate, voice)}`
      : 'No tienes que pagarla',
  ],
  general: ({ title, body }) => [title, body],
  holderChanged: () => [
    'Servicio desvinculado',
    'Este servicio cambió de titular, así que lo quitamos de tu cuenta',
    'Si aún lo usas, agrégalo de nuevo con el RUT del titular actual',
  ],
};
