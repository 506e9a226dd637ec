import type { ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { Tappable } from './Tappable';
import { Type } from './Type';

export interface SegmentedProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Tappable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          style={[styles.option, option.value === value && styles.chosen]}
          onPress={() => onChange(option.value)}
        >
          <Type kind="small" tone={option.value === value ? 'onAccent' : 'text'} style={styles.label}>
            {option.label}
          </Type>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The gaps draw the rules between options, also where they wrap.
    gap: measures.rule,
    backgroundColor: palette.rule,
    borderWidth: measures.rule,
    borderColor: palette.outline,
    borderRadius: measures.radius,
  },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    backgroundColor: palette.ground,
  },
  label: { maxWidth: '100%', textAlign: 'center' },
  chosen: { backgroundColor: palette.accent },
}));
