import type { ReactElement } from 'react';
import { measures, space } from '@/design-tokens';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';

interface Props {
  title: string;
  onPress: () => void;
  /** In the status strip, which may take little height from the script. */
  isInBar?: boolean;
}

export function FixButton({ title, onPress, isInBar = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable label={title} style={isInBar ? styles.inBar : styles.inList} onPress={onPress}>
      <Type kind="tiny" tone="accent" maxFontSizeMultiplier={isInBar ? measures.barTextScale : undefined}>
        {title}
      </Type>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  inBar: { maxWidth: '32%', paddingHorizontal: space.small, backgroundColor: palette.accentWash },
  inList: {
    flexShrink: 1,
    paddingVertical: space.tight,
    paddingHorizontal: space.small,
    backgroundColor: palette.accentWash,
    borderRadius: measures.radius,
  },
}));
