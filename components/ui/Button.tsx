import type { ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Type, type Tone } from './Type';

export type ButtonLook = 'primary' | 'plain' | 'danger';

interface Props extends TappableProps {
  look?: ButtonLook;
  icon?: IconName;
  /** A quieter line under the label. */
  detail?: string;
  /** For text from a script, which keeps its letter case and its face. */
  isScript?: boolean;
}

const TONES: Record<ButtonLook, Tone> = { primary: 'onAccent', plain: 'accent', danger: 'error' };

export function Button({ look = 'plain', icon, label, detail, isScript = false, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      label={detail ? `${label}, ${detail}` : label}
      style={[styles.button, styles[look], isScript && styles.script, style]}
    >
      {icon && <Icon name={icon} tone={TONES[look]} isSmall />}
      <View style={styles.text}>
        <Type kind={isScript ? 'script' : 'label'} tone={TONES[look]}>
          {label}
        </Type>
        {detail && (
          <Type kind="quote" tone="muted">
            {detail}
          </Type>
        )}
      </View>
    </Tappable>
  );
}

export function IconButton({ icon, tone, ...rest }: TappableProps & { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <Tappable {...rest} style={useStyles().icon}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    borderWidth: measures.rule,
    borderRadius: measures.radius,
  },
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
  plain: { borderColor: palette.outline },
  danger: { borderColor: palette.error },
  script: { justifyContent: 'flex-start' },
  text: { flexShrink: 1, minWidth: 0 },
  icon: { alignItems: 'center' },
}));
