import type { ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { CheckRow } from '@/components/ui/CheckRow';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import type { ChosenName, Spelling } from '@/lib/found';
import { signatureOf } from '@/lib/game-state/signature';
import { groupTitle } from '@/lib/model/records';
import { countOf } from '@/lib/text/words';

function detailOf({ declaration, uses, filesLackingUsing }: Spelling, fileNames: ReadonlyMap<string, string>): string {
  const { autoloadName, member } = declaration;
  const files = countOf(new Set(uses.map(({ fileId }) => fileId)).size, 'file');
  const first = `${fileNames.get(uses[0].fileId)}:${uses[0].line}`;
  return [
    member ? `${member.kind} of ${groupTitle(autoloadName)}` : 'global',
    uses.length === 1 ? `1 use, at ${first}` : `${countOf(uses.length, 'use')} in ${files}, from ${first}`,
    ...(filesLackingUsing > 0 ? [`"using ${autoloadName}" is missing in ${countOf(filesLackingUsing, 'file')}`] : []),
  ].join('\n');
}

const titleOf = ({ label, declaration: { member } }: Spelling): string =>
  member ? signatureOf({ ...member, name: label }) : label;

interface Props {
  name: ChosenName;
  fileNames: ReadonlyMap<string, string>;
  onChoose: (label: string | null) => void;
}

export function FoundRow({ name: { spellings, chosen, likelyMeant }, fileNames, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const isChoice = spellings.length > 1;
  return (
    <View role={isChoice ? 'radiogroup' : undefined} style={styles.row}>
      {isChoice && (
        <Type kind="quote" tone="warning" style={styles.question}>
          These look like one name. Which is right? The other stays undeclared.
        </Type>
      )}
      {spellings.map((spelling) => (
        <CheckRow
          key={spelling.label}
          label={titleOf(spelling)}
          detail={detailOf(spelling, fileNames)}
          warning={likelyMeant && `Likely a slip for ${likelyMeant}`}
          isScript
          isExclusive={isChoice}
          isChecked={spelling === chosen}
          onChange={(isChecked) => onChoose(isChecked ? spelling.label : null)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: space.medium, borderBottomWidth: measures.rule, borderColor: palette.rule },
  question: { paddingTop: space.small },
}));
