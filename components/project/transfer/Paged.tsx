import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  render: (item: Item, index: number) => ReactNode;
}

const PAGE = 50;

/** A dialog scrolls as one piece, so a long list in it is drawn a page at a time. */
export function Paged<Item>({ items, first, render }: Props<Item>): ReactElement {
  const [shown, setShown] = useState(first);
  const rest = items.length - shown;
  const label = rest > PAGE ? `Show ${PAGE} of ${rest} more` : `Show ${shown === 0 ? 'all' : `${rest} more`}`;
  return (
    <>
      {items.slice(0, shown).map(render)}
      {rest > 0 && <Button label={label} onPress={() => setShown(shown + PAGE)} />}
    </>
  );
}
