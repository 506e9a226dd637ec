import { create } from 'zustand';

/** Find's last query, which is kept for the next time and for the next file. */
export const useFind = create(() => ({ query: '' }));
