import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/design-tokens';
import { layout } from '@/components/ui/Screen';
import { Swatch } from '@/components/ui/Swatch';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { Entry } from '@/lib/play';
import { useProject } from '@/store/project-store';

function noteFor(entry: Exclude<Entry, { type: 'say' }>): string {
  if (entry.type === 'condition') return `? ${entry.text} → ${entry.holds ? 'True' : 'False'}`;
  return entry.type === 'random' ? `% picked line ${entry.line}` : entry.text;
}

export const TranscriptEntry = memo(function TranscriptEntry({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const speaker = entry.type === 'say' ? entry.speaker : '';
  const colour = useProject(({ characters }) => characters.find(({ name }) => name === speaker)?.colorHex);
  if (entry.type === 'response')
    return <Type kind="script" tone="accent" style={styles.entry}>{`> ${entry.text}`}</Type>;
  if (entry.type !== 'say') {
    return (
      <Type kind="quote" tone="muted" style={styles.entry}>
        {noteFor(entry)}
      </Type>
    );
  }
  return (
    <View style={styles.entry}>
      {(speaker !== '' || entry.isSimultaneous) && (
        <View style={layout.row}>
          {colour && <Swatch colour={colour} isSmall />}
          <Type kind="label" tone="muted" style={layout.fill}>
            {[speaker, entry.isSimultaneous && 'at the same time'].filter(Boolean).join(' · ')}
          </Type>
        </View>
      )}
      <Type kind="script">{entry.text}</Type>
      {entry.tags.length > 0 && (
        <Type kind="quote" style={styles.tags}>
          {entry.tags.map((tag) => `#${tag}`).join('  ')}
        </Type>
      )}
      {entry.mutations.length > 0 && (
        <Type kind="quote" tone="muted">
          {entry.mutations.join('\n')}
        </Type>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  entry: { paddingHorizontal: space.medium, paddingVertical: space.small - space.hair, gap: space.hair },
  tags: { color: palette.script.tag },
}));
