import { useState, type ReactElement, type ReactNode } from 'react';
import { LinkButton } from './LinkButton';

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
  const label = shown > 0 ? `Show ${Math.min(rest, PAGE)} more` : 'Show them';
  return (
    <>
      {items.slice(0, shown).map(render)}
      {rest > 0 && <LinkButton label={label} icon="expand-more" onPress={() => setShown(shown + PAGE)} />}
    </>
  );
}
