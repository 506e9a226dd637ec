import { create } from 'zustand';

/** Not `Appearance`, whose query is shared: Chromium sends no event for a change that anyone has already read. */
const darkness = window.matchMedia('(prefers-color-scheme: dark)');

export const useLightSystem = create(() => !darkness.matches);

darkness.addEventListener('change', ({ matches }) => useLightSystem.setState(!matches));
