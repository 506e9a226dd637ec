import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Library: undefined;
  Settings: undefined;
  Project: undefined;
  Problems: undefined;
  /** `goTo` moves the cursor there, each time it is given. */
  Editor: { fileId: string; goTo?: { line: number; column: number } };
  Play: { fileId: string };
  Found: undefined;
  Stub: { globalId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
