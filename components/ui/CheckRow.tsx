import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/design-tokens';
import { Icon } from './Icon';
import { layout } from './Screen';
import { Tappable } from './Tappable';
import { Type } from './Type';

interface Props {
  label: string;
  detail?: string;
  warning?: string;
  /** For a label that quotes a script. */
  isScript?: boolean;
  /** One of several, of which at most one is ticked. */
  isExclusive?: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({
  label,
  detail,
  warning,
  isScript = false,
  isExclusive = false,
  isChecked,
  onChange,
}: Props): ReactElement {
  const [ticked, unticked] = isExclusive
    ? (['radio-button-checked', 'radio-button-unchecked'] as const)
    : (['check-box', 'check-box-outline-blank'] as const);
  return (
    <Tappable
      role={isExclusive ? 'radio' : 'checkbox'}
      label={label}
      accessibilityHint={[warning, detail].filter(Boolean).join('. ') || undefined}
      aria-checked={isChecked}
      repeats
      style={[layout.row, { paddingVertical: space.tight }]}
      onPress={() => onChange(!isChecked)}
    >
      <Icon name={isChecked ? ticked : unticked} tone={isChecked ? 'accent' : 'muted'} />
      <View style={layout.fill}>
        <Type kind={isScript ? 'script' : 'small'}>{label}</Type>
        {warning ? (
          <Type kind="quote" tone="warning">
            {warning}
          </Type>
        ) : null}
        {detail ? (
          <Type kind="quote" tone="muted">
            {detail}
          </Type>
        ) : null}
      </View>
    </Tappable>
  );
}
