import { formatDate } from '@electricity-bill/domain/core/dateWords';
import { formatPesos } from '@electricity-bill/domain/core/numbers';
import {
  localDate,
  localTime,
  type TimeZone,
} from '@electricity-bill/domain/core/time';
import type { Payment } from '@electricity-bill/domain/payments/schemas';
import type { ReactNode } from 'react';
import { SectionCard } from '../../components/Card';
import { Divider } from '../../components/layout';
import { Row, TotalRow } from '../../components/Row';
import { useLanguage } from '../../i18n/language';
import { payStrings } from '../../i18n/pay';
import { useStrings } from '../../i18n/strings';
import { itemName } from './itemName';

interface Props {
  payment: Payment;
  timeZone: TimeZone;
}

export function Receipt({ payment, timeZone }: Props): ReactNode {
  const t = useStrings(payStrings);
  const language = useLanguage();
  const { order, authCode, items = [] } = payment;
  const paid = payment.state === 'paid';
  const at = Date.parse(payment.settledAt ?? payment.createdAt);
  const day = formatDate(localDate(at, timeZone), language);
  return (
    <SectionCard testID="receipt" title={t(paid ? 'receipt' : 'details')}>
      <Row label={t('service')} value={payment.serviceNumber} />
      <Row label={t('date')} value={`${day}, ${localTime(at, timeZone)}`} />
      {order && <Row label={t('order')} value={order} />}
      {authCode && <Row label={t('authCode')} value={authCode} />}
      {items.length > 0 && <Divider />}
      {items.map(item => (
        <Row
          key={item.id}
          label={itemName(item, language)}
          value={formatPesos(item.amountClp)}
        />
      ))}
      <TotalRow
        label={t(paid ? 'amountPaid' : 'total')}
        value={formatPesos(payment.amountClp)}
      />
    </SectionCard>
  );
}
