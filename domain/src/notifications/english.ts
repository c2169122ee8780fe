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
  return [cause ? `Reason: ${cause}` : '', message ?? ''];
}

function outlook({ estimatedRestore }: Fault, voice: Voice): string {
  const estimate = estimateAhead(estimatedRestore, voice);
  return estimate
    ? `Estimated restoration: ${estimate}`
    : 'We are assessing how long the repair will take';
}

export const english: Phrasebook = {
  cutAnnounced: (cut, voice) => [
    cut.urgent ? 'Urgent scheduled cut' : 'Scheduled cut',
    `The power will be off on ${hours(cut, voice)}`,
    ...explanation(cut),
  ],
  cutMoved: (cut, voice) => [
    cut.urgent ? 'Urgent: the cut has moved' : 'The cut has moved',
    `New time: ${hours(cut, voice)}`,
    cut.previous && `Before: ${hours(cut.previous, voice)}`,
    ...explanation(cut),
  ],
  cutCancelled: (cut, voice) => [
    'Cut cancelled',
    `We have cancelled the cut of ${hours(cut, voice)}`,
  ],
  cutLeft: (cut, voice) => [
    'The cut no longer affects you',
    `Your service is now outside the area of the cut of ${hours(cut, voice)}`,
  ],
  faultPublished: (fault, voice) => [
    fault.possible ? 'Possible fault' : 'Fault in your area',
    fault.possible
      ? `We are checking a possible fault, detected on ${moment(fault.startsAt, voice)}`
      : `A fault has affected your supply since ${moment(fault.startsAt, voice)}`,
    outlook(fault, voice),
    ...explanation(fault),
  ],
  faultConfirmed: (fault, voice) => [
    'Fault confirmed',
    `We have confirmed the fault that began on ${moment(fault.startsAt, voice)}`,
    outlook(fault, voice),
    ...explanation(fault),
  ],
  faultWithdrawn: () => [
    'Fault notice withdrawn',
    'We have withdrawn the notice of a fault in your area',
    'If you have no power, report it',
  ],
  faultLeft: () => [
    'The fault does not include your service',
    'Your service is now outside the area of this fault',
    'If you have no power, report it',
  ],
  estimate: ({ estimatedRestore }, voice) => [
    'New estimate',
    `Estimated restoration: ${moment(estimatedRestore, voice)}`,
  ],
  restored: ({ restoredAt, anotherContinues }, voice) =>
    anotherContinues
      ? [
          'One interruption repaired, another continues',
          `We repaired one interruption on ${moment(restoredAt, voice)}, but another still affects your service`,
        ]
      : [
          'The power is back',
          `Supply was restored on ${moment(restoredAt, voice)}`,
          'If you still have no power, report it',
        ],
  overdue: (bill, voice) => [
    bill.day === 1 ? 'Bill overdue' : 'Your bill is still overdue',
    `Your ${month(bill.period, voice)} bill was due on ${day(bill.dueDate, voice)}`,
    `Left to pay: ${formatPesos(bill.remainingClp)}`,
  ],
  newBill: (bill, voice) => [
    'New bill',
    `Your ${month(bill.period, voice)} bill comes to ${formatPesos(bill.amountClp)}`,
    bill.amountClp > 0
      ? `Due date: ${day(bill.dueDate, voice)}`
      : 'There is nothing to pay on it',
  ],
  general: ({ title, body }) => [title, body],
  holderChanged: () => [
    'Service unlinked',
    'This service has a new holder, so we have removed it from your account',
    "If you still use it, add it again with the current holder's RUT",
  ],
};
