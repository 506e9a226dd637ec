import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { Icon, type IconName } from './Icon';
import { layout } from './Screen';
import { Tappable, type TappableProps } from './Tappable';
import { Type } from './Type';

interface Words {
  title: string;
  detail: string;
}

/** A title is never cut, since names often differ only at their end. */
export const RowWords = ({ title, detail, isWhole }: Words & { isWhole?: boolean }): ReactElement => (
  <View style={layout.fill}>
    <Type>{title}</Type>
    <Type kind="small" tone="muted" numberOfLines={isWhole ? undefined : 3}>
      {detail}
    </Type>
  </View>
);

interface Props extends Words, Partial<TappableProps> {
  leading: ReactNode;
  /** Shows what a tap does. */
  sign?: IconName;
}

/** A row with one action or none, where a `ListRow` has several. */
export function PlainRow({ title, detail, leading, sign, style, ...tappable }: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <RowWords title={title} detail={detail} isWhole />
      {sign && <Icon name={sign} tone="accent" />}
    </>
  );
  return tappable.onPress ? (
    <Tappable label={`${title}, ${detail}`} {...tappable} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={[styles.row, style]}>
      {content}
    </View>
  );
}

/** Starts a part of a list. */
export function ListHeading({ title, detail, children }: Words & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.heading]}>
      <View style={layout.fill}>
        <Type kind="label" tone="accent" role="heading">
          {title}
        </Type>
        <Type kind="small" tone="muted">
          {detail}
        </Type>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    ...layout.row,
    gap: space.medium,
    minHeight: measures.row,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    borderBottomWidth: measures.rule,
    borderColor: palette.rule,
  },
  heading: { backgroundColor: palette.raised },
}));
