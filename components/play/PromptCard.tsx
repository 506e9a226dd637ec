import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Screen';
import { Type, type Tone } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { MAX_STEPS, type Option, type Prompt } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';
import { BlockedImport } from './Blocked';
import type { OpenLine } from './open-line';
import { TruthPicker } from './TruthPicker';

function Card({
  title,
  tone = 'muted',
  children,
}: {
  title?: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().card}>
      {title && (
        <Type kind="label" tone={tone} role="heading">
          {title}
        </Type>
      )}
      {children}
    </View>
  );
}

function OptionButton({
  session,
  option: { line, label, gate },
}: {
  session: PlaySession;
  option: Option;
}): ReactElement {
  const styles = useStyles();
  const isOpen = gate !== undefined && gate.holds === undefined;
  const button = (
    <Button
      label={label}
      isScript
      disabled={gate && gate.holds !== true}
      onPress={() => session.answer({ type: 'pick', line })}
    />
  );
  if (!gate) return button;
  return (
    <View style={styles.gated}>
      {isOpen ? (
        <Type kind="script" tone="accent">
          {label}
        </Type>
      ) : (
        button
      )}
      {isOpen ? (
        <TruthPicker session={session} condition={gate} />
      ) : (
        <Type kind="quote" tone="muted">{`${gate.text} → ${gate.holds ? 'True' : 'False'}`}</Type>
      )}
    </View>
  );
}

interface Props {
  session: PlaySession;
  prompt: Prompt;
  onOpen: OpenLine;
}

export function PromptCard({ session, prompt, onOpen }: Props): ReactElement {
  switch (prompt.type) {
    case 'condition':
      return (
        <Card title={prompt.isInline ? 'Inside the next line' : undefined}>
          <TruthPicker session={session} condition={prompt.condition} />
        </Card>
      );
    case 'mutation':
      return (
        <Card title="Mutation">
          <Type kind="script">{prompt.text}</Type>
          <Button label="Continue" look="primary" onPress={() => session.answer({ type: 'continue' })} />
        </Card>
      );
    case 'response':
    case 'random':
    case 'match':
      return (
        <Card title={{ response: 'Responses', random: 'Pick the random line', match: 'Pick the case' }[prompt.type]}>
          {prompt.type === 'match' && <Type kind="script">{`match ${prompt.subject}`}</Type>}
          {prompt.type === 'response' && prompt.note && (
            <Type kind="quote" tone="warning">
              {prompt.note}
            </Type>
          )}
          {prompt.options.map((option) => (
            <OptionButton key={option.line} session={session} option={option} />
          ))}
          {prompt.options.every(({ gate }) => gate?.holds === false) && (
            <Type kind="quote" tone="warning">
              The player would have nothing to choose here. Go back a step.
            </Type>
          )}
        </Card>
      );
    case 'target':
      return (
        <Card title={prompt.returns ? 'Pick where it jumps and returns from' : 'Pick where it jumps'}>
          <Type kind="script">{`${prompt.returns ? '=><' : '=>'} ${prompt.expression}`}</Type>
          {prompt.targets.map((target) => (
            <Button key={target} label={target} isScript onPress={() => session.answer({ type: 'target', target })} />
          ))}
        </Card>
      );
    case 'ended':
      return <Card title="Dialogue ended" tone="clean" />;
    case 'loop':
      return (
        <Card title="Possible loop" tone="warning">
          <Type kind="quote">{`Play went round for ${MAX_STEPS} steps with nothing to choose. Check the jumps in the path, and any remembered choices.`}</Type>
          {prompt.isSilent && (
            <Type kind="quote">This loop shows nothing. Unless it waits or finds a way out, it crashes the game.</Type>
          )}
        </Card>
      );
    case 'blocked':
      return <BlockedImport script={prompt.script} problems={prompt.problems} onOpen={onOpen} />;
    case 'stuck':
      return (
        <Card title="Cannot follow this jump" tone="error">
          <Type kind="quote">{prompt.reason}</Type>
        </Card>
      );
  }
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...layout.padded,
    margin: space.medium,
    borderWidth: measures.rule,
    borderColor: palette.rule,
    borderRadius: measures.radius,
    backgroundColor: palette.raised,
  },
  gated: { gap: space.small, paddingLeft: space.small, borderLeftWidth: measures.stripe, borderColor: palette.outline },
}));
