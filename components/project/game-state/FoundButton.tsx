import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { PlainRow } from '@/components/ui/rows';
import { usePalette } from '@/hooks/use-palette';
import { useUndeclared } from '@/hooks/use-undeclared';
import { withChoices } from '@/lib/found';
import { countOf } from '@/lib/text/words';

/** It is there from the start, so that the rows under it do not move when the count comes. */
export function FoundButton(): ReactElement {
  const navigation = useNavigation();
  const found = useUndeclared();
  const detail =
    found &&
    (found.length > 0 ? countOf(withChoices(found, new Map()).length, 'undeclared name') : 'No undeclared names');
  return (
    <PlainRow
      title="Found in your scripts"
      detail={detail ?? 'Looking…'}
      leading={<Icon name="manage-search" tone={found?.length ? 'warning' : 'muted'} />}
      sign="chevron-right"
      style={{ backgroundColor: usePalette().raised }}
      onPress={() => navigation.navigate('Found')}
    />
  );
}
