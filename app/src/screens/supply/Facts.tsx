import { formatDuration } from '@electricity-bill/domain/core/dateWords';
import { formatNumber } from '@electricity-bill/domain/core/numbers';
import type { Interruption } from '@electricity-bill/domain/supply/schemas';
import {
  estimateHasPassed,
  expectedEnd,
  isUnderWay,
} from '@electricity-bill/domain/supply/status';
import type { ReactNode } from 'react';
import { Column } from '../../components/layout';
import { Row } from '../../components/Row';
import type { TimeWords } from '../../hooks/useTimeWords';
import { useStrings } from '../../i18n/strings';
import { supplyStrings } from '../../i18n/supply';

interface Props {
  interruption: Interruption;
  words: TimeWords;
}

/** An interruption's rows: when, why and how many. */
export function Facts({ interruption, words }: Props): ReactNode {
  const t = useStrings(supplyStrings);
  const { kind, startsAt, endsAt, restoredAt, cancelledAt, customersAffected } =
    interruption;
  const underWay = isUnderWay(interruption, words.now);
  const passed = estimateHasPassed(interruption, words.now);
  const expected = expectedEnd(interruption);
  const isFault = kind === 'fault';
  const cause =
    interruption.cause ??
    (isFault && underWay ? t('investigating') : undefined);
  const over = restoredAt ?? (cancelledAt ? undefined : endsAt);
  const end = underWay ? words.now : over && Date.parse(over);
  return (
    <Column gap="s">
      <Row label={t('start')} value={words.dayAndTime(startsAt)} />
      {restoredAt && (
        <Row label={t('restored')} value={words.dayAndTime(restoredAt)} />
      )}
      {underWay && (
        <Row
          label={t('estimate')}
          value={expected ? words.dayAndTime(expected) : t('assessing')}
          colour={passed ? 'danger' : 'text'}
          note={passed ? t('passed') : undefined}
        />
      )}
      {endsAt && !underWay && !restoredAt && (
        <Row label={t('end')} value={words.dayAndTime(endsAt)} />
      )}
      {end ? (
        <Row
          label={t(underWay ? 'elapsed' : 'length')}
          value={formatDuration(end - Date.parse(startsAt))}
        />
      ) : null}
      {cause ? (
        <Row label={t(isFault ? 'cause' : 'reason')} value={cause} />
      ) : null}
      {!cancelledAt && customersAffected > 0 && (
        <Row label={t('customers')} value={formatNumber(customersAffected)} />
      )}
    </Column>
  );
}
