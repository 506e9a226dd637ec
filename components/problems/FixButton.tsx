import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';

interface Props {
  title: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function FixButton({ title, onPress, style }: Props): ReactElement {
  return (
    <Tappable label={title} style={[useStyles().fix, style]} onPress={onPress}>
      <Type kind="tiny" tone="accent" numberOfLines={3} maxFontSizeMultiplier={measures.barTextScale}>
        {title}
      </Type>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  fix: {
    maxWidth: '100%',
    paddingHorizontal: space.small,
    backgroundColor: palette.accentWash,
    borderRadius: measures.radius,
  },
}));
