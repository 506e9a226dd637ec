import type { ViewStyle } from 'react-native';

/** Text far from the screen would cost a phone memory. */
export const DRAWS_FAR_TEXT: boolean = false;

/** On a right-to-left phone, a row would take "left" to mean right, and the input would not. */
export const PAGE_STYLE: ViewStyle = { direction: 'ltr' };

export const ROWS_STYLE: ViewStyle = {};

export const CHUNK_STYLE: ViewStyle = {};
