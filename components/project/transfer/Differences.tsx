import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChangedLines } from '@/components/ui/ChangedLines';
import { LinkButton } from '@/components/ui/LinkButton';
import { Type } from '@/components/ui/Type';
import { space } from '@/design-tokens';
import { changedLines } from '@/lib/text/changed-lines';

/** Two texts, each with the words for where it is. */
export interface Comparison {
  before: { label: string; text: string };
  after: { label: string; text: string };
}

const FIRST_LINES = 6;
const MORE_LINES = 100;

function Lines({ before, after }: Comparison): ReactElement {
  const [maxLines, setMaxLines] = useState(FIRST_LINES);
  const changes = useMemo(
    () => changedLines(before.text, after.text, { maxLines }),
    [before.text, after.text, maxLines],
  );
  return (
    <View style={{ gap: space.tight }}>
      <Type kind="tiny" tone="muted">{`- ${before.label}   + ${after.label}`}</Type>
      <ChangedLines changes={changes} />
      {changes.unlisted > 0 && (
        <LinkButton label="Show more lines" icon="expand-more" onPress={() => setMaxLines(maxLines + MORE_LINES)} />
      )}
    </View>
  );
}

/** The lines that differ, a few at first. Folded, they are not worked out until they are asked for. */
export function Differences(props: { comparison: Comparison; isFolded?: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(!props.isFolded);
  if (isOpen) return <Lines {...props.comparison} />;
  return <LinkButton label="Show changes" icon="expand-more" onPress={() => setOpen(true)} />;
}
