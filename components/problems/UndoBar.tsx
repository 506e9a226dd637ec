import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { useReadAloud } from '@/components/ui/read-aloud';
import { layout } from '@/components/ui/Screen';
import { attempt } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { StepHistory } from '@/store/step-history';

/** What the last fix did, beside the way back. It appears with the first fix. */
export function UndoBar({ history }: { history: StepHistory }): ReactElement | null {
  const styles = useStyles();
  const { past, future, news } = useStore(history.store);
  useReadAloud(news ?? undefined);
  if (!news) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <Type
          kind="quote"
          role="status"
          numberOfLines={4}
          maxFontSizeMultiplier={measures.barTextScale}
          style={layout.fill}
        >
          {news}
        </Type>
        <IconButton
          label="Undo"
          icon="undo"
          tone="accent"
          repeats
          disabled={past.length === 0}
          onPress={() => attempt(() => history.undo())}
        />
        <IconButton
          label="Redo"
          icon="redo"
          tone="accent"
          repeats
          disabled={future.length === 0}
          onPress={() => attempt(() => history.redo())}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.raised, borderTopWidth: measures.rule, borderColor: palette.rule },
  content: { ...layout.column, ...layout.row, padding: space.tight, paddingLeft: space.medium },
}));
