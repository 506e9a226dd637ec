import { NO_ITEMS } from '@/lib/collections';
import type { Span, TextEdit } from '@/lib/text/edits';
import { leadingTabs } from './change';

/** Phones have no tab stops, so the input shows each leading tab as a run of these. */
export const INDENT_SPACE = '\u00a0';

const CHUNK_ROWS = 20;
/** Splitting a chunk redraws its rows, so a key press only does it to one that has grown very large. */
const SPLIT_AT = { edit: CHUNK_ROWS * 4, pause: CHUNK_ROWS * 1.5 };

/** A range in a row that stays with its text through edits. */
export interface Mark<Payload> extends Span {
  payload: Payload;
}

export interface Row<Payload> {
  key: number;
  text: string;
  marks: readonly Mark<Payload>[];
}

/** Lengths include a line break after each row. */
export interface Chunk<Payload> {
  key: number;
  rows: readonly Row<Payload>[];
  length: number;
  tabs: number;
}

/** A row, with where it starts in the text and in the input. */
export interface Place<Payload> {
  row: Row<Payload>;
  index: number;
  chunkIndex: number;
  rowIndex: number;
  start: number;
  shownStart: number;
}

let lastKey = 0;

const bytesIn = (text: string): number => new TextEncoder().encode(text).length;

export const showIndent = (text: string, tabWidth: number): string =>
  text.replace(
    /(^|\n)(\t+)/g,
    (_, lineBreak: string, tabs: string) => lineBreak + INDENT_SPACE.repeat(tabs.length * tabWidth),
  );

function chunkRows<Payload>(rows: readonly Row<Payload>[], splitAt: number, firstKey = ++lastKey): Chunk<Payload>[] {
  const size = rows.length < splitAt ? rows.length : CHUNK_ROWS;
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) => {
    const chunk = {
      key: index === 0 ? firstKey : ++lastKey,
      rows: rows.slice(index * size, (index + 1) * size),
      length: 0,
      tabs: 0,
    };
    for (const { text } of chunk.rows) {
      chunk.length += text.length + 1;
      chunk.tabs += leadingTabs(text);
    }
    return chunk;
  });
}

/** The rows that replace `first` to `last`, keeping the marks that the edit leaves standing. */
function editRows<Payload>(first: Place<Payload>, last: Place<Payload>, edit: TextEdit): Row<Payload>[] {
  const from = edit.start - first.start;
  const to = edit.end - last.start;
  const texts = (first.row.text.slice(0, from) + edit.text + last.row.text.slice(to)).split('\n');
  const shift = texts[texts.length - 1].length - last.row.text.length;
  const isInline = texts.length === 1 && first.row === last.row;
  const before = first.row.marks
    .filter((mark) => mark.start < from)
    .map((mark) => (mark.end <= from ? mark : { ...mark, end: isInline && mark.end > to ? mark.end + shift : from }));
  const after = last.row.marks
    .filter((mark) => mark.end > to && !(first.row === last.row && mark.start < from))
    .map((mark) => ({ ...mark, start: Math.max(mark.start, to) + shift, end: mark.end + shift }));
  return texts.map((text, index) => {
    const marks = [...(index === 0 ? before : []), ...(index === texts.length - 1 ? after : [])];
    return { key: index === 0 ? first.row.key : ++lastKey, text, marks: marks.length > 0 ? marks : NO_ITEMS };
  });
}

/**
 * A script as stored (`text`) and as the input holds it (`shown`), in chunks of rows. An edit makes a new document
 * that shares every other chunk, so neither a key press nor drawing it ever walks all the lines.
 */
export class ScriptDocument<Payload = never> {
  private constructor(
    readonly text: string,
    readonly shown: string,
    readonly tabWidth: number,
    readonly chunks: readonly Chunk<Payload>[],
    readonly lineCount: number,
    /** Its size as a file. */
    readonly bytes: number,
  ) {}

  static from<Payload = never>(text: string, tabWidth: number): ScriptDocument<Payload> {
    const rows = text.split('\n').map((line): Row<Payload> => ({ key: ++lastKey, text: line, marks: NO_ITEMS }));
    const chunks = chunkRows(rows, SPLIT_AT.pause);
    return new ScriptDocument(text, showIndent(text, tabWidth), tabWidth, chunks, rows.length, bytesIn(text));
  }

  /** The row that holds a target, measured as `lines` × rows + `characters` × length + `extra` × leading tabs. */
  private find(target: number, lines: number, characters: number, extra: number): Place<Payload> {
    let index = 0;
    let start = 0;
    let tabs = 0;
    const passes = (rows: number, length: number, moreTabs: number): boolean => {
      if ((index + rows) * lines + (start + length) * characters + (tabs + moreTabs) * extra > target) return false;
      index += rows;
      start += length;
      tabs += moreTabs;
      return true;
    };
    const { chunks } = this;
    let chunkIndex = 0;
    while (
      chunkIndex < chunks.length - 1 &&
      passes(chunks[chunkIndex].rows.length, chunks[chunkIndex].length, chunks[chunkIndex].tabs)
    )
      chunkIndex++;
    const { rows } = chunks[chunkIndex];
    let rowIndex = 0;
    while (rowIndex < rows.length - 1 && passes(1, rows[rowIndex].text.length + 1, leadingTabs(rows[rowIndex].text)))
      rowIndex++;
    return { row: rows[rowIndex], index, chunkIndex, rowIndex, start, shownStart: start + tabs * (this.tabWidth - 1) };
  }

  placeAt(offset: number): Place<Payload> {
    return this.find(offset, 0, 1, 0);
  }

  placeOfLine(index: number): Place<Payload> {
    return this.find(index, 1, 0, 0);
  }

  /** Both count from 0, and stop at the last line and at its end. */
  offsetOf(line: number, column: number): number {
    const { start, row } = this.placeOfLine(line);
    return start + Math.min(column, row.text.length);
  }

  toShown(offset: number): number {
    const { row, start, shownStart } = this.placeAt(offset);
    const column = offset - start;
    return shownStart + column + Math.min(column, leadingTabs(row.text)) * (this.tabWidth - 1);
  }

  toShownSpan({ start, end }: Span): Span {
    return { start: this.toShown(start), end: this.toShown(end) };
  }

  /** `round` settles an offset that falls inside a tab. */
  fromShown(shown: number, round: (level: number) => number = Math.round): number {
    const { row, start, shownStart } = this.find(shown, 0, 1, this.tabWidth - 1);
    const column = shown - shownStart;
    const tabs = leadingTabs(row.text);
    const inText = column < tabs * this.tabWidth ? round(column / this.tabWidth) : column - tabs * (this.tabWidth - 1);
    return start + Math.min(inText, row.text.length);
  }

  /** An edit may start or end in the middle of an emoji, so its neighbours are counted with it. */
  bytesAfter({ start, end, text }: TextEdit): number {
    const bytesWith = (middle: string): number => bytesIn(this.text.charAt(start - 1) + middle + this.text.charAt(end));
    return this.bytes + bytesWith(text) - bytesWith(this.text.slice(start, end));
  }

  apply(edit: TextEdit): ScriptDocument<Payload> {
    const first = this.placeAt(edit.start);
    const last = this.placeAt(edit.end);
    const edited = editRows(first, last, edit);
    const head = this.chunks[first.chunkIndex];
    const rows = [
      ...head.rows.slice(0, first.rowIndex),
      ...edited,
      ...this.chunks[last.chunkIndex].rows.slice(last.rowIndex + 1),
    ];
    const chunks = [
      ...this.chunks.slice(0, first.chunkIndex),
      ...chunkRows(rows, SPLIT_AT.edit, head.key),
      ...this.chunks.slice(last.chunkIndex + 1),
    ];
    const shownRows = showIndent(edited.map((row) => row.text).join('\n'), this.tabWidth);
    const shownEnd = last.shownStart + last.row.text.length + leadingTabs(last.row.text) * (this.tabWidth - 1);
    return new ScriptDocument(
      this.text.slice(0, edit.start) + edit.text + this.text.slice(edit.end),
      this.shown.slice(0, first.shownStart) + shownRows + this.shown.slice(shownEnd),
      this.tabWidth,
      chunks,
      this.lineCount + edited.length - (last.index - first.index + 1),
      this.bytesAfter(edit),
    );
  }

  /** Replaces all marks, which are given by line index. This happens in a pause in typing. */
  withMarks(marks: ReadonlyMap<number, readonly Mark<Payload>[]>): ScriptDocument<Payload> {
    let index = 0;
    const chunks = this.chunks.flatMap((chunk) => {
      let isChanged = false;
      const rows = chunk.rows.map((row) => {
        const wanted = marks.get(index++) ?? NO_ITEMS;
        if (wanted === row.marks) return row;
        isChanged = true;
        return { ...row, marks: wanted };
      });
      return isChanged || rows.length >= SPLIT_AT.pause ? chunkRows(rows, SPLIT_AT.pause, chunk.key) : chunk;
    });
    return new ScriptDocument(this.text, this.shown, this.tabWidth, chunks, this.lineCount, this.bytes);
  }
}
