import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/design-tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Type } from './Type';

/** For what changes only what a list shows, and so stands back from the buttons that do the work. */
export function LinkButton({ icon, ...rest }: Omit<TappableProps, 'style'> & { icon: IconName }): ReactElement {
  return (
    <Tappable {...rest} style={styles.link}>
      <Icon name={icon} tone="accent" isSmall />
      <Type kind="tiny" tone="accent" style={styles.text}>
        {rest.label}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.tight,
    paddingHorizontal: space.tight,
    maxWidth: '100%',
  },
  text: { flexShrink: 1, minWidth: 0 },
});
