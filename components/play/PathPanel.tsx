import { useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { Visit } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';
import { useProject } from '@/store/project-store';

export function PathPanel({ session, path }: { session: PlaySession; path: readonly Visit[] }): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<Visit>>(null);
  const files = useProject((state) => state.files);
  const remembered = useStore(session.store, (state) => state.remembered);

  const renderItem = ({ item: { fileId, line, text, isJoin } }: { item: Visit }): ReactElement => (
    <View testID={isJoin ? 'path-join' : 'path-line'} style={[styles.visit, isJoin && styles.join]}>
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
  const footer = [...remembered].map(([key, { text, holds }]) => (
    <View key={key} style={styles.visit}>
      <Type kind="quote" tone="muted" style={layout.fill}>{`Remembered: ${text} → ${holds ? 'True' : 'False'}`}</Type>
      <IconButton label={`Forget ${text}`} icon="close" onPress={() => session.forget(key)} />
    </View>
  ));
  return (
    <View role="region" aria-label="Path" style={styles.panel}>
      <FlatList
        ref={list}
        data={path}
        renderItem={renderItem}
        initialNumToRender={30}
        ListFooterComponent={<>{footer}</>}
        contentContainerStyle={layout.column}
        onContentSizeChange={(_width, height) => list.current?.scrollToOffset({ offset: height, animated: false })}
      />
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
