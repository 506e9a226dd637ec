import type { ReactElement, ReactNode } from 'react';

/** In a browser, pressing a button would take the focus from the input and close the keyboard. */
export const KeepsKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
  <div style={{ display: 'contents' }} onMouseDown={(event) => event.preventDefault()}>
    {children}
  </div>
);
