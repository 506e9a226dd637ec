import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { LintProblem } from '@/lib/lint';

interface Props {
  problem: LintProblem;
  lineText: string;
  /** In a list of several files. */
  fileName?: string;
  onPress: () => void;
  /** Its rows of buttons. */
  children?: ReactNode;
}

const EXCERPT_LEAD = 24;
const EXCERPT_LENGTH = 160;

export function ProblemItem({ problem, lineText, fileName, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  const { severity, line, column, endColumn, message, code } = problem;
  const from = Math.max(0, column - 1 - EXCERPT_LEAD);
  const to = Math.min(endColumn - 1 + EXCERPT_LEAD, from + EXCERPT_LENGTH);
  const cut = (start: number, end: number): string => lineText.slice(start, Math.min(end, to));
  return (
    <View style={styles.item}>
      <Tappable
        label={`${severity === 'error' ? 'Error' : 'Warning'}, line ${line}: ${message}${fileName ? ` In ${fileName}` : ''}`}
        style={styles.summary}
        onPress={onPress}
      >
        <View style={layout.row}>
          <Icon name={severity} tone={severity} isSmall />
          <Type kind="label" tone={severity}>{`${severity} · Line ${line}`}</Type>
          <Type kind="tiny" tone="muted" numberOfLines={1} style={styles.code}>
            {code}
          </Type>
        </View>
        {fileName && (
          <Type kind="small" tone="muted">
            {fileName}
          </Type>
        )}
        <Type kind="quote">{message}</Type>
        <Type kind="quote" tone="muted" style={styles.excerpt}>
          {(from > 0 ? '…' : '') + cut(from, column - 1).trimStart()}
          <Type kind="quote" tone={severity} style={styles.range}>
            {cut(column - 1, endColumn - 1)}
          </Type>
          {cut(endColumn - 1, lineText.length) + (lineText.length > to ? '…' : '')}
        </Type>
      </Tappable>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  item: { ...layout.column, ...layout.padded, borderBottomWidth: measures.rule, borderColor: palette.rule },
  summary: { gap: space.tight },
  code: { flex: 1, textAlign: 'right' },
  excerpt: { backgroundColor: palette.raised, paddingHorizontal: space.small, paddingVertical: space.tight },
  range: { textDecorationLine: 'underline' },
}));
