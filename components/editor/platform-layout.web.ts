/** A browser paints only what is near the screen, and a scroll bar can jump anywhere. */
export const DRAWS_FAR_TEXT = true;

export const PAGE_STYLE = {};

/** As a flex box, a change in one row makes the browser lay out the textarea a second time. */
export const ROWS_STYLE = { display: 'block' };

/** Lets the browser move a chunk without painting it again. */
export const CHUNK_STYLE = { contain: 'content' };
