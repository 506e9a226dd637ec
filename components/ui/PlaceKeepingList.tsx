import type { ReactElement, Ref } from 'react';
import { FlatList, ScrollView, type FlatListProps, type ScrollViewProps } from 'react-native';

/** A browser reports the end of a scroll late. If another screen covers the list by then, it reports the top. */
const renderScroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && props.onScroll?.(event)}
  />
);

/** A list whose rows open other screens, and which is found where it was left. */
export function PlaceKeepingList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactElement {
  return <FlatList {...props} renderScrollComponent={renderScroller} />;
}
