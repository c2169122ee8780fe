import type { Language } from '../core/text';
import { english } from './english';
import type { NoticeFacts, NoticeKind } from './facts';
import type { Phrasebook, Phrases, Voice } from './phrases';
import { spanish } from './spanish';

export interface Reader extends Voice {
  serviceName: string;
}

export interface Words {
  title: string;
  body: string;
}

const PHRASEBOOKS: Record<Language, Phrasebook> = { es: spanish, en: english };

function phrase<Kind extends NoticeKind>(
  facts: NoticeFacts<Kind>,
  voice: Voice,
): Phrases {
  return PHRASEBOOKS[voice.language][facts.kind](facts, voice);
}

function asSentence(text: string): string {
  return /[.!?…]$/.test(text) ? text : `${text}.`;
}

export function wordNotice(facts: NoticeFacts, reader: Reader): Words {
  const [headline, ...rest] = phrase(facts, reader);
  const sentences = rest.filter((text): text is string => Boolean(text));
  return {
    title: `${headline} · ${reader.serviceName}`.replace(/\s+/g, ' '),
    // A general notice may end in a link, which a full stop would break.
    body:
      facts.kind === 'general'
        ? facts.body
        : sentences.map(asSentence).join(' '),
  };
}
