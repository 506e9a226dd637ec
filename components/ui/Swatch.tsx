import type { ReactElement } from 'react';
import { View } from 'react-native';
import { measures, space } from '@/design-tokens';

export function Swatch({ colour, isSmall = false }: { colour: string; isSmall?: boolean }): ReactElement {
  const size = isSmall ? space.small : measures.swatch;
  return <View style={{ width: size, height: size, borderRadius: space.hair, backgroundColor: colour }} />;
}
