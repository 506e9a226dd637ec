export const PLAIN_INPUT_SETS_HEIGHT = false;

/** As a flex box, a change in one row makes the browser lay out the textarea a second time. */
export const ROWS_STYLE = { display: 'block' };

/** Lets the browser move a chunk without painting it again. */
export const CHUNK_STYLE = { contain: 'content' };
