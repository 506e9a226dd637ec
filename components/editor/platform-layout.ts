import type { ViewStyle } from 'react-native';

/** On a phone the plain input sets the height itself, in case the rows wrap differently there. */
export const PLAIN_INPUT_SETS_HEIGHT: boolean = true;

export const ROWS_STYLE: ViewStyle = {};

export const CHUNK_STYLE: ViewStyle = {};
