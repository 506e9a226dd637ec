import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';

const ICONS: Record<string, IconName> = {
  Files: 'notes',
  Cast: 'people-outline',
  'Game State': 'data-object',
  Export: 'ios-share',
};

export function ProjectTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index;
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Tappable
            key={key}
            role="tab"
            label={name}
            aria-selected={isCurrent}
            style={[styles.tab, isCurrent && styles.current]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={ICONS[name]} tone={tone} />
            <Type kind="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={measures.barTextScale}>
              {name}
            </Type>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: measures.rule, borderColor: palette.rule },
  tab: {
    flexGrow: 1,
    minHeight: measures.row,
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.small,
    borderTopWidth: measures.stripe,
    borderColor: palette.ground,
  },
  current: { borderColor: palette.accent },
}));
