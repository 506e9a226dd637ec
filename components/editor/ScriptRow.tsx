import { memo, type ReactElement, type Ref } from 'react';
import { Text, View } from 'react-native';
import { measures, space, typeScale } from '@/design-tokens';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/hooks/use-palette';
import type { ScriptLayout } from '@/hooks/use-script-layout';
import { leadingTabs } from '@/lib/editing/change';
import type { Row } from '@/lib/editing/document';
import { worstProblem } from '@/lib/editing/paint';
import type { LintProblem } from '@/lib/lint';
import { readLine, type AddonVersion } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import { RowText } from './RowText';

interface Props {
  row: Row<LintProblem>;
  number: number;
  layout: ScriptLayout;
  /** Given only to the cursor's row. */
  cursorRef: Ref<View> | null;
  found: Span | null;
  /** The cues that the game starts. */
  started: ReadonlySet<string>;
}

const MAX_GUIDES = 16;

function isStartedCue(text: string, started: ReadonlySet<string>, version: AddonVersion): boolean {
  const line = started.size > 0 && text.includes('~') ? readLine(text, version) : null;
  return line?.kind === 'cue' && started.has(line.name);
}

export const ScriptRow = memo(function ScriptRow({
  row,
  number,
  layout,
  cursorRef,
  found,
  started,
}: Props): ReactElement {
  const styles = useStyles();
  const severity = worstProblem(row.marks)?.severity;
  const { gutter, lineHeight, numberSize } = layout;
  const numberBox = { width: gutter - space.small, fontSize: numberSize, lineHeight };
  return (
    <View style={{ paddingLeft: gutter }}>
      {cursorRef && <View ref={cursorRef} style={styles.cursor} />}
      {(severity || isStartedCue(row.text, started, layout.version)) && (
        <View
          testID={`${severity ?? 'start'}-mark`}
          style={[styles.mark, { top: (lineHeight - measures.smallIcon) / 2 }]}
        >
          <Icon name={severity ?? 'play-arrow'} tone={severity ?? 'accent'} isSmall />
        </View>
      )}
      <Text allowFontScaling={false} style={[styles.number, cursorRef && styles.cursorNumber, numberBox]}>
        {number}
      </Text>
      {Array.from({ length: Math.min(leadingTabs(row.text), MAX_GUIDES) }, (_, level) => (
        <View
          key={level}
          testID="indent-guide"
          style={[styles.guide, { left: gutter + level * layout.level, height: lineHeight }]}
        />
      ))}
      <RowText row={row} layout={layout} found={found} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  cursor: { position: 'absolute', top: 0, bottom: 0, left: 0, right: -space.small, backgroundColor: palette.raised },
  mark: { position: 'absolute', left: space.hair },
  number: {
    fontFamily: typeScale.tiny.fontFamily,
    position: 'absolute',
    left: 0,
    textAlign: 'right',
    color: palette.script.comment,
  },
  cursorNumber: { color: palette.accent },
  guide: { position: 'absolute', top: 0, width: measures.rule, backgroundColor: palette.rule },
}));
