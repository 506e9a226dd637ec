import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures } from '@/design-tokens';
import { useDismiss } from '@/hooks/use-dismiss';
import { themedStyles } from '@/hooks/use-palette';
import { IconButton } from './Button';
import { Header } from './Screen';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SNAP_POINTS = ['62%'];

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Back to the script" />
);

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useDismiss(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      accessible={false}
      bottomInset={bottom}
      backdropComponent={Backdrop}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
      onClose={onClose}
    >
      <Header title={title}>
        <IconButton label="Close" icon="close" onPress={onClose} />
      </Header>
      {children}
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    backgroundColor: palette.ground,
    borderRadius: 0,
    borderTopWidth: measures.rule,
    borderColor: palette.accent,
  },
  handle: { backgroundColor: palette.outline },
}));
