import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RETRY_MS = 30;

type ListProps<Item> = Pick<FlatListProps<Item>, 'onScrollToIndexFailed' | 'onScrollBeginDrag'> & {
  ref: RefObject<FlatList<Item> | null>;
};

/** Gives a list's props, and a function that scrolls one of its items into view once the screen shows. */
export function useReveal<Item extends { id: string }>(
  items: readonly Item[],
): [ListProps<Item>, (id: string) => void] {
  const ref = useRef<FlatList<Item>>(null);
  const isOutOfReach = useRef(false);
  const [wanted, setWanted] = useState<string | null>(null);
  const index = useIsFocused() ? items.findIndex(({ id }) => id === wanted) : -1;

  useEffect(() => {
    if (index < 0) return;
    const timer = setInterval(() => {
      isOutOfReach.current = false;
      ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      if (!isOutOfReach.current) setWanted(null);
    }, RETRY_MS);
    return () => clearInterval(timer);
  }, [index]);

  const props: ListProps<Item> = {
    ref,
    // Rows differ in height, so the list only gets as far as it has drawn, and then draws further.
    onScrollToIndexFailed: ({ averageItemLength }) => {
      isOutOfReach.current = true;
      ref.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
    },
    onScrollBeginDrag: () => setWanted(null),
  };
  return [props, setWanted];
}
