import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { measures } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import type { Tone } from './Type';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  tone?: Tone;
  isSmall?: boolean;
}

export function Icon({ name, tone = 'muted', isSmall = false }: Props): ReactElement {
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={isSmall ? measures.smallIcon : measures.icon}
      color={usePalette()[tone]}
    />
  );
}
