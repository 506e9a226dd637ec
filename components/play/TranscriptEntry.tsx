import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { layout } from '@/components/ui/Screen';
import { Swatch } from '@/components/ui/Swatch';
import { Tappable } from '@/components/ui/Tappable';
import { Type, type Tone } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { Entry } from '@/lib/play';
import { useFileName, useProject } from '@/store/project-store';
import type { OpenLine } from './open-line';

function textOf(entry: Entry): string {
  switch (entry.type) {
    case 'condition':
      return `? ${entry.text} → ${entry.holds ? 'True' : 'False'}`;
    case 'random':
      return `% picked line ${entry.line}`;
    case 'response':
      return `> ${entry.text}`;
    case 'cue':
      return entry.isReturn ? `Back in ${entry.text}` : `~ ${entry.text}`;
    default:
      return entry.text;
  }
}

const TONES: Partial<Record<Entry['type'], Tone>> = { say: 'text', response: 'accent', note: 'warning' };

function Speaker({ name, isSimultaneous }: { name: string; isSimultaneous: boolean }): ReactElement | null {
  const colour = useProject(({ characters }) => characters.find((each) => each.name === name)?.colorHex);
  if (name === '' && !isSimultaneous) return null;
  return (
    <View style={layout.row}>
      {colour && <Swatch colour={colour} isSmall />}
      <Type kind="label" tone="muted" style={layout.fill}>
        {[name, isSimultaneous && 'at the same time'].filter(Boolean).join(' · ')}
      </Type>
    </View>
  );
}

function FileName({ fileId }: { fileId: string }): ReactElement {
  return <>{` (${useFileName(fileId)})`}</>;
}

interface Props {
  entry: Entry;
  /** In another file than the one that play started in. */
  isElsewhere: boolean;
  onOpen: OpenLine;
}

export const TranscriptEntry = memo(function TranscriptEntry({ entry, isElsewhere, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const isSpoken = entry.type === 'say' || entry.type === 'response';
  const isCue = entry.type === 'cue';
  const text = textOf(entry);
  const speaker = entry.type === 'say' && entry.speaker ? `${entry.speaker}: ` : '';
  return (
    <Tappable
      role="link"
      label={`Line ${entry.line}, ${speaker}${text}`}
      accessibilityHint="Opens the Editor there"
      style={[styles.entry, isCue && styles.boundary]}
      onPress={() => onOpen(entry)}
    >
      <View style={styles.body}>
        {entry.type === 'say' && <Speaker name={entry.speaker} isSimultaneous={entry.isSimultaneous} />}
        <Type kind={isSpoken ? 'script' : 'quote'} tone={TONES[entry.type] ?? 'muted'} style={isCue && styles.cue}>
          {text}
          {isCue && isElsewhere && <FileName fileId={entry.fileId} />}
        </Type>
        {isSpoken && entry.tags.length > 0 && (
          <Type kind="quote" style={styles.tags}>
            {entry.tags.map((tag) => `#${tag}`).join('  ')}
          </Type>
        )}
        {entry.type === 'say' && entry.mutations.length > 0 && (
          <Type kind="quote" tone="muted">
            {entry.mutations.join('\n')}
          </Type>
        )}
      </View>
      <Type kind="tiny" tone="muted">
        {entry.line}
      </Type>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  entry: { ...layout.row, paddingHorizontal: space.medium, paddingVertical: space.tight },
  body: { flex: 1, gap: space.hair },
  boundary: { borderTopWidth: measures.rule, borderColor: palette.rule },
  cue: { color: palette.script.cue },
  tags: { color: palette.script.tag },
}));
