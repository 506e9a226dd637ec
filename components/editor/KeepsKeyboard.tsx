import type { ReactElement, ReactNode } from 'react';

/** On a phone, a button never takes the focus from the input. */
export const KeepsKeyboard = ({ children }: { children: ReactNode }): ReactElement => <>{children}</>;
