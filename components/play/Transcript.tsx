import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { space } from '@/design-tokens';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Screen';
import type { Entry } from '@/lib/play';
import type { Unread } from '@/store/play-store';
import type { OpenLine } from './open-line';
import { TranscriptEntry } from './TranscriptEntry';

/** How many entries are drawn on each side of the first unread one, and added by each "Show". */
const PAGE = 100;

interface Props {
  /** The file that play started in. */
  fileId: string;
  entries: readonly Entry[];
  unread: Unread;
  onOpen: OpenLine;
  children: ReactNode;
}

/** The entries with the prompt below them. It scrolls towards the prompt only as far as the first unread entry. */
export function Transcript({ fileId, entries, unread, onOpen, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const unreadTop = useRef(0);
  const viewport = useRef({ top: 0, height: 0 });
  const paged = { reading: unread.reading, before: PAGE, after: PAGE };
  const [widened, setWidened] = useState<typeof paged | null>(null);
  const shown = widened?.reading === unread.reading ? widened : paged;
  const first = Math.max(0, unread.from - shown.before);
  const later = entries.length - unread.from - shown.after;

  const follow = (): void => {
    if (unread.isNew && shown === paged)
      scroller.current?.scrollTo({ y: unreadTop.current - space.huge, animated: false });
  };
  // The prompt is at the bottom, where a panel that opens would cover it.
  const keepBottom = ({
    nativeEvent: {
      layout: { height },
    },
  }: LayoutChangeEvent): void => {
    const lost = viewport.current.height - height;
    if (lost > 0) scroller.current?.scrollTo({ y: viewport.current.top + lost, animated: false });
    viewport.current.height = height;
  };
  const widen = (side: 'before' | 'after'): void => setWidened({ ...shown, [side]: shown[side] + PAGE });
  const rows = entries
    .slice(first, unread.from + shown.after)
    .map((entry, at) => (
      <TranscriptEntry key={first + at} entry={entry} isElsewhere={entry.fileId !== fileId} onOpen={onOpen} />
    ));
  const marker = (
    <View
      key={`unread ${unread.reading}`}
      onLayout={({ nativeEvent }) => {
        unreadTop.current = nativeEvent.layout.y;
        follow();
      }}
    />
  );
  rows.splice(unread.from - first, 0, marker);
  return (
    <ScrollView
      ref={scroller}
      testID="transcript"
      contentContainerStyle={layout.column}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={keepBottom}
      onContentSizeChange={follow}
    >
      {first > 0 && <Button label="Show earlier lines" style={styles.more} onPress={() => widen('before')} />}
      {rows}
      {later > 0 && <Button label="Show later lines" style={styles.more} onPress={() => widen('after')} />}
      {children}
    </ScrollView>
  );
}

const styles = { more: { margin: space.medium } };
