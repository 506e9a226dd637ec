import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Screen';
import type { Entry } from '@/lib/play';
import { TranscriptEntry } from './TranscriptEntry';

const PAGE = 100;

/** The latest entries with the prompt below them, kept in view as they grow. */
export function Transcript({ entries, children }: { entries: readonly Entry[]; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [reading, setReading] = useState({ entries, shown: PAGE });
  const shown = reading.entries === entries ? reading.shown : PAGE;
  const first = Math.max(0, entries.length - shown);
  const follow = (): void => void (shown === PAGE && scroller.current?.scrollToEnd({ animated: false }));
  return (
    <ScrollView
      ref={scroller}
      testID="transcript"
      contentContainerStyle={layout.column}
      onContentSizeChange={follow}
      onLayout={follow}
    >
      {first > 0 && <Button label="Show earlier lines" onPress={() => setReading({ entries, shown: shown + PAGE })} />}
      {entries.slice(first).map((entry, index) => (
        <TranscriptEntry key={first + index} entry={entry} />
      ))}
      {children}
    </ScrollView>
  );
}
