import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useStrings } from '../../i18n/strings';
import { supplyStrings } from '../../i18n/supply';

const SHOWN = 4;

interface Props<Item> {
  items: Item[];
  children: (shown: Item[]) => ReactNode;
}

/** The start of a list, with a button for the rest. */
export function FirstFew<Item>({ items, children }: Props<Item>): ReactNode {
  const t = useStrings(supplyStrings);
  const [all, setAll] = useState(false);
  return (
    <>
      {children(all ? items : items.slice(0, SHOWN))}
      {items.length > SHOWN && (
        <Button
          variant="plain"
          label={all ? t('showFewer') : t('showAll', { count: items.length })}
          onPress={() => setAll(!all)}
        />
      )}
    </>
  );
}
