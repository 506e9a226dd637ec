import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OpenDialog {
  id: number;
  content: ReactNode;
}

export const useDialogs = create<{ open: OpenDialog[] }>(() => ({ open: [] }));

let lastId = 0;

/** Shows a dialog over the others. It resolves with what it is closed with, which is undefined when it is dismissed. */
export function openDialog<Result>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const content = render((result) => {
      useDialogs.setState(({ open }) => ({ open: open.filter((dialog) => dialog.id !== id) }));
      resolve(result);
    });
    useDialogs.setState(({ open }) => ({ open: [...open, { id, content }] }));
  });
}
