import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/design-tokens';
import { ChangedLines } from '@/components/ui/ChangedLines';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import { baseName } from '@/lib/files/paths';
import type { Declaration, Fix } from '@/lib/lint';
import { signatureOf } from '@/lib/game-state/signature';
import { resultOf } from '@/lib/problems';
import { countOf } from '@/lib/text/words';
import type { Analysis } from '@/store/workspace-store';
import { FixButton } from './FixButton';

interface Props {
  fix: Fix;
  /** The problem's, which needs no naming. */
  fileId: string;
  analysis: Analysis;
  onPress: () => void;
}

const describe = ({ autoloadName, member }: Declaration): string =>
  [autoloadName, member && signatureOf(member)].filter(Boolean).join('.');

function Note({ text }: { text: string }): ReactElement {
  return (
    <Type kind="tiny" tone="muted">
      {text}
    </Type>
  );
}

/** A fix's button, over what it would do. */
export function FixOffer({ fix, fileId, analysis: { project }, onPress }: Props): ReactElement {
  const { files, otherFiles } = useMemo(() => resultOf(fix, project), [fix, project]);
  return (
    <View role="group" aria-label={`${fix.isGuess ? 'Guess' : 'Fix'}: ${fix.title}`} style={styles.offer}>
      <View style={layout.row}>
        <FixButton title={fix.title} onPress={onPress} />
        {fix.isGuess && (
          <Type kind="label" tone="muted">
            Guess
          </Type>
        )}
      </View>
      {files.map((file) => (
        <View key={file.fileId} style={styles.offer}>
          {file.fileId !== fileId && <Note text={`In ${baseName(project.script(file.fileId)!.path)}`} />}
          <ChangedLines changes={file.changes} />
        </View>
      ))}
      {otherFiles > 0 && <Note text={`and in ${countOf(otherFiles, 'more file')}`} />}
      {fix.kind === 'declare' && <Note text={`Adds to Game State: ${fix.declarations.map(describe).join(', ')}`} />}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.hair } });
