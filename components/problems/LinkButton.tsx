import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';

/** For what changes only the list, and so stands back from the fixes. */
export function LinkButton({ icon, ...rest }: Omit<TappableProps, 'style'> & { icon: IconName }): ReactElement {
  return (
    <Tappable {...rest} style={styles.link}>
      <Icon name={icon} tone="accent" isSmall />
      <Type kind="tiny" tone="accent" style={styles.text} maxFontSizeMultiplier={measures.barTextScale}>
        {rest.label}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.tight,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
