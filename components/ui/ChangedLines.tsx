import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import type { ChangedLine, LineChanges, LinePart } from '@/lib/text/changed-lines';
import { countOf } from '@/lib/text/words';
import { Type } from './Type';

const LOOKS = {
  removed: { sign: '−', tone: 'error', word: 'Removed' },
  added: { sign: '+', tone: 'clean', word: 'Added' },
  kept: { sign: ' ', tone: 'muted', word: 'Unchanged' },
} as const;

const NO_BREAK = '\u00A0';

/** Tabs always show, and so do spaces that are all of a change. */
function visible({ text, isChanged }: LinePart): string {
  const spaced = isChanged && text.trim() === '' ? text.replace(/[^\t]/g, '·') : text;
  return spaced.replace(/\t/g, `→${NO_BREAK}`);
}

function Row({ line, digits }: { line: ChangedLine; digits: number }): ReactElement {
  const styles = useStyles();
  const { kind, number, parts, followsGap } = line;
  const { sign, tone, word } = LOOKS[kind];
  const look = kind === 'kept' ? undefined : styles[parts.length > 1 ? (`${kind}Part` as const) : kind];
  const spoken = parts.map(({ text }) => text.replace(/\t/g, 'tab ')).join('');
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${word}, line ${number}: ${spoken || 'empty'}`}
      style={[styles.row, followsGap && styles.afterGap]}
    >
      <Type kind="quote" tone={tone}>
        {`${String(number).padStart(digits)} ${sign}`.replace(/ /g, NO_BREAK)}
      </Type>
      <Type kind="quote" tone={kind === 'added' ? 'text' : 'muted'} style={styles.text}>
        {parts.map((part, index) => (
          <Text key={index} style={part.isChanged && look}>
            {visible(part)}
          </Text>
        ))}
      </Type>
    </View>
  );
}

/** Removed lines over the lines that replace them. It wraps and never scrolls, so its parent must. */
export function ChangedLines({ changes: { lines, unlisted } }: { changes: LineChanges }): ReactElement {
  const styles = useStyles();
  const digits = String(Math.max(...lines.map(({ number }) => number))).length;
  return (
    <View role="list" aria-label="Changed lines" style={styles.lines}>
      {lines.map((line, index) => (
        <Row key={index} line={line} digits={digits} />
      ))}
      {unlisted > 0 && (
        <Type kind="tiny" tone="muted" style={[styles.row, styles.afterGap]}>
          {`and ${countOf(unlisted, 'more changed line')}`}
        </Type>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lines: { backgroundColor: palette.raised, paddingVertical: space.tight },
  row: { flexDirection: 'row', gap: space.small, paddingHorizontal: space.small },
  afterGap: {
    marginTop: space.tight,
    paddingTop: space.tight,
    borderTopWidth: measures.rule,
    borderColor: palette.rule,
  },
  text: { flex: 1, minWidth: 0 },
  removed: { color: palette.error },
  added: { color: palette.clean },
  // One changed bracket has to stand out of a whole sentence.
  removedPart: { color: palette.ground, backgroundColor: palette.error },
  addedPart: { color: palette.ground, backgroundColor: palette.clean },
}));
