import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '@/design-tokens';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Screen';
import type { Entry } from '@/lib/play';
import type { OpenLine } from './open-line';
import { TranscriptEntry } from './TranscriptEntry';

/** How many entries are drawn on each side of the first unread one, and added by each "Show". */
const PAGE = 100;

interface Props {
  /** The file that play started in. */
  fileId: string;
  entries: readonly Entry[];
  unread: { from: number };
  onOpen: OpenLine;
  children: ReactNode;
}

/** The entries with the prompt below them. It scrolls towards the prompt only as far as the first unread entry. */
export function Transcript({ fileId, entries, unread, onOpen, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const unreadTop = useRef(0);
  /** The `unread` from which the writer has since moved on by hand. */
  const left = useRef<object>(null);
  const [widened, setWidened] = useState({ unread, before: PAGE, after: PAGE });
  const shown = widened.unread === unread ? widened : { unread, before: PAGE, after: PAGE };
  const first = Math.max(0, unread.from - shown.before);
  const later = entries.length - unread.from - shown.after;

  const follow = (): void => {
    if (left.current !== unread) scroller.current?.scrollTo({ y: unreadTop.current - space.huge, animated: false });
  };
  const letGo = (): void => void (left.current = unread);
  const widen = (side: 'before' | 'after'): void => {
    letGo();
    setWidened({ ...shown, [side]: shown[side] + PAGE });
  };
  const rows = entries
    .slice(first, unread.from + shown.after)
    .map((entry, at) => (
      <TranscriptEntry key={first + at} entry={entry} isElsewhere={entry.fileId !== fileId} onOpen={onOpen} />
    ));
  const marker = (
    <View
      key={`unread ${unread.from}`}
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
      onContentSizeChange={follow}
      onLayout={follow}
    >
      {first > 0 && <Button label="Show earlier lines" style={styles.more} onPress={() => widen('before')} />}
      {rows}
      {later > 0 && <Button label="Show later lines" style={styles.more} onPress={() => widen('after')} />}
      {children}
    </ScrollView>
  );
}

const styles = { more: { margin: space.medium } };
