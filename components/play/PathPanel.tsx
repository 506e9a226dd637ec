import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { Visit } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';
import { useProject } from '@/store/project-store';

/** Only the end of a long path is drawn at first, since a list that drew from its top would crawl there. */
const PAGE = 60;

export function PathPanel({ session, path }: { session: PlaySession; path: readonly Visit[] }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const files = useProject((state) => state.files);
  const remembered = useStore(session.store, (state) => state.remembered);

  const [widened, setWidened] = useState<{ path: readonly Visit[]; first: number } | null>(null);
  const isWidened = widened?.path === path;
  const first = Math.max(0, isWidened ? widened.first : path.length - PAGE);
  const showEarlier = (): void => setWidened({ path, first: first - PAGE });
  const showEnd = (): void => void (isWidened || scroller.current?.scrollToEnd({ animated: false }));
  // A full page stays the same height as the path grows.
  useEffect(showEnd, [path, isWidened]);

  const renderVisit = ({ fileId, line, text, isJoin }: Visit, at: number): ReactElement => (
    <View key={first + at} testID={isJoin ? 'path-join' : 'path-line'} style={[styles.visit, isJoin && styles.join]}>
      <Type kind="tiny" tone="muted" style={styles.number}>
        {line || ''}
      </Type>
      <Type kind="quote" numberOfLines={1} style={layout.fill}>
        {fileId === session.fileId ? text : `${text} (${files.find(({ id }) => id === fileId)?.name})`}
      </Type>
      {isJoin && <Icon name="call-merge" tone="accent" isSmall />}
      {isJoin && (
        <Type kind="label" tone="accent">
          Join
        </Type>
      )}
    </View>
  );
  const footer = [...remembered].map(([wording, { text, holds }]) => (
    <View key={wording} style={styles.visit}>
      <Type kind="quote" tone="muted" style={layout.fill}>{`Remembered: ${text} → ${holds ? 'True' : 'False'}`}</Type>
      <IconButton label={`Forget ${text}`} icon="close" onPress={() => session.forget(wording)} />
    </View>
  ));
  return (
    <View role="region" aria-label="Path" style={styles.panel}>
      <ScrollView ref={scroller} contentContainerStyle={layout.column} onContentSizeChange={showEnd}>
        {first > 0 && <LinkButton label="Show earlier lines" icon="expand-less" onPress={showEarlier} />}
        {path.slice(first).map(renderVisit)}
        {footer}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // A panel that grew with the path would move the transcript at every step.
  panel: { height: '30%', paddingVertical: space.tight, borderTopWidth: measures.rule, borderColor: palette.accent },
  visit: { ...layout.row, paddingHorizontal: space.medium, paddingVertical: space.hair },
  join: { backgroundColor: palette.accentWash },
  number: { minWidth: space.huge, textAlign: 'right' },
}));
