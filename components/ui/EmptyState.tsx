import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Icon, type IconName } from './Icon';
import { Type, type Tone } from './Type';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  advice: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, advice, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <Icon name={icon} tone={tone} />
      <Type kind="title" style={styles.text}>
        {title}
      </Type>
      <Type kind="quote" tone="muted" style={styles.text}>
        {advice}
      </Type>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.medium, padding: space.huge },
  text: { textAlign: 'center', maxWidth: measures.dialog },
});
