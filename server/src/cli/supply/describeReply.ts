import type {
  AreaReply,
  InterruptionReply,
} from '@electricity-bill/domain/supply/records';
import { quote } from '../reading/options';

const MAX_NAMED = 20;

const count = (services: number): string =>
  `${services.toLocaleString('en')} ${services === 1 ? 'service' : 'services'}`;

export function describeReply(reply: AreaReply & Partial<InterruptionReply>): {
  summary: string;
  problems: string[];
} {
  const { id, state = 'sent', changed, matched, waiting = 0 } = reply;
  const rest =
    state === 'open' ? `, ${waiting.toLocaleString('en')} waiting` : '';
  const problems = Object.entries(reply.unmatched)
    .filter(([, names]) => names.length > 0)
    .map(([list, names]) => {
      const more =
        names.length > MAX_NAMED ? ` and ${names.length - MAX_NAMED} more` : '';
      return `These ${list} matched nothing: ${names.slice(0, MAX_NAMED).map(quote).join(', ')}${more}.`;
    });
  return {
    summary: `${id} is ${state}: ${count(matched)} matched${rest}.${changed ? '' : ' Nothing changed.'}`,
    problems,
  };
}
