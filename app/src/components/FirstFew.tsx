import { startTransition, useState, type ReactNode } from 'react';
import { commonStrings } from '../i18n/common';
import { useStrings } from '../i18n/strings';
import { Button } from './Button';

interface Props<Item> {
  items: Item[];
  few?: number;
  children: (shown: Item[]) => ReactNode;
}

/** The start of a list, with a button for the rest. */
export function FirstFew<Item>({
  items,
  few = 4,
  children,
}: Props<Item>): ReactNode {
  const t = useStrings(commonStrings);
  const [all, setAll] = useState(false);
  return (
    <>
      {children(all ? items : items.slice(0, few))}
      {items.length > few && (
        <Button
          variant="plain"
          label={all ? t('showFewer') : t('showAll', { count: items.length })}
          onPress={() => startTransition(() => setAll(!all))}
        />
      )}
    </>
  );
}
