import { memo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { Palette } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import type { ScriptLayout } from '@/hooks/use-script-layout';
import { leadingTabs } from '@/lib/editing/change';
import { showIndent, type Row } from '@/lib/editing/document';
import { paintRow, type Run } from '@/lib/editing/paint';
import type { LintProblem } from '@/lib/lint';
import type { Span } from '@/lib/text/edits';
import { SCRIPT_TEXT, scriptTextStyle } from './script-text';

interface Props {
  row: Row<LintProblem>;
  layout: ScriptLayout;
  /** The match that Find is on. */
  found: Span | null;
}

function styleOf({ role, severity, isFound }: Run, palette: Palette): TextStyle {
  return {
    color: palette.script[role],
    // Android draws an underline in the text's colour, so the wash carries the severity there.
    ...(severity && {
      textDecorationLine: 'underline',
      textDecorationColor: palette[severity],
      backgroundColor: palette[`${severity}Wash`],
    }),
    ...(isFound && { backgroundColor: palette.selection }),
  };
}

export const RowText = memo(function RowText({ row, layout, found }: Props): ReactElement {
  const palette = usePalette();
  const runs = paintRow(row, layout.version, found);
  const indentEnd = leadingTabs(row.text);
  return (
    <Text {...SCRIPT_TEXT} style={[scriptTextStyle(layout), { color: palette.text }]}>
      {row.text === '' && ' '}
      {runs.map((run) => {
        const text = row.text.slice(run.start, run.end);
        const shown = run.start < indentEnd ? showIndent(text, layout.tabWidth) : text;
        const isPlain = run.role === 'text' && !run.severity && !run.isFound;
        return isPlain ? (
          shown
        ) : (
          <Text key={run.start} style={styleOf(run, palette)}>
            {shown}
          </Text>
        );
      })}
    </Text>
  );
});
