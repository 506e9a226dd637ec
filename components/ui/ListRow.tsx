import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { choose, confirmDelete } from './questions';
import { RowWords } from './rows';
import { layout } from './Screen';
import { Tappable } from './Tappable';
import { attempt } from './toasts';
import { Type } from './Type';

export interface RowAction {
  label: string;
  icon: IconName;
  isDanger?: boolean;
  run: () => Promise<unknown>;
}

/** Asks first, saying what would be lost. */
export const deleteAction = (name: string, consequence: string, remove: () => Promise<unknown>): RowAction => ({
  label: 'Delete',
  icon: 'delete-outline',
  isDanger: true,
  run: async () => (await confirmDelete(name, consequence)) && remove(),
});

interface Props {
  title: string;
  detail: string;
  /** What the trailing part says, for a screen reader. */
  status?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
  actions: readonly RowAction[];
}

/** A row whose actions are behind a swipe, and also behind its menu button. */
export function ListRow({ title, detail, status, leading, trailing, onPress, actions }: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useState(false);

  const openMenu = async (): Promise<void> => {
    const choices = actions.map(({ label, icon, isDanger, run }) => ({
      label,
      icon,
      value: { run },
      look: isDanger ? ('danger' as const) : undefined,
    }));
    await (await choose(title, choices))?.run();
  };
  const renderActions = (): ReactElement => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isSwiped &&
        actions.map(({ label, icon, isDanger, run }) => (
          <Tappable
            key={label}
            label={label}
            style={styles.action}
            onPress={() => {
              swipeable.current?.close();
              attempt(run);
            }}
          >
            <Icon name={icon} tone={isDanger ? 'error' : 'accent'} />
            <Type kind="tiny" tone={isDanger ? 'error' : 'accent'} maxFontSizeMultiplier={1}>
              {label}
            </Type>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <View style={styles.row}>
        <Tappable
          label={[title, detail, status].filter(Boolean).join(', ')}
          style={styles.main}
          onPress={() => isSwiped || onPress()}
        >
          {leading}
          <RowWords title={title} detail={detail} />
          {trailing}
        </Tappable>
        <IconButton label={`Actions for ${title}`} icon="more-vert" onPress={() => attempt(openMenu)} />
      </View>
    </Swipeable>
  );
}

const ACTION_WIDTH = measures.row + space.large;

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    backgroundColor: palette.ground,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
  main: {
    ...layout.row,
    flex: 1,
    gap: space.medium,
    minHeight: measures.row,
    paddingLeft: space.medium,
    paddingVertical: space.tight,
  },
  actions: { flexDirection: 'row', backgroundColor: palette.raised },
  action: { flex: 1, alignItems: 'center' },
}));
