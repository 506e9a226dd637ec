import { caretAt, isSameSpan, type Selection } from '@/lib/editing/change';
import { straighten } from '@/lib/editing/quotes';
import { findOrigin, rebase, type Held } from '@/lib/editing/rebase';
import { applyEdits, editBetween, sliceOf } from '@/lib/text/edits';
import type { Editor } from '@/store/editor-store';

/** What the native input is asked to hold. It refuses, without a word, if it has sent a later event than `eventCount`. */
export interface Write {
  eventCount: number;
  /** The same object as before when only the selection is to change. */
  content: { text: string; revision: number };
  selection: Selection;
  focus: boolean;
}

/** A write that no key has crossed by now was taken. */
const SETTLE_MS = 500;
/** A phone does not say when a word is being composed, but these keys end one. */
const ENDS_COMPOSITION = /[\n)\]}]$/;

function differsInQuotesOnly(held: string, wanted: string): boolean {
  if (held.length !== wanted.length) return false;
  const edit = editBetween(held, wanted);
  return edit.text !== '' && straighten(sliceOf(held, edit)) === straighten(edit.text);
}

/**
 * Keeps a phone's input and an editor in step. The input runs on another thread and never says whether it took a
 * write, so each report is read against every text that it may have held.
 */
export class PhoneInputLink {
  /** The latest write. The first is what the input starts with. */
  written: Write;
  /** What the input last reported, and then each write since. */
  private candidates: Held[];
  private eventCount = 0;
  private isTyping = false;
  private selectTimer: ReturnType<typeof setTimeout> | undefined;
  private send: ((write: Write) => void) | undefined;

  constructor(private readonly editor: Editor) {
    const { text, selection } = this.wanted;
    this.candidates = [{ text, selection }];
    this.written = { eventCount: 0, content: { text, revision: 0 }, selection, focus: editor.state.placement.focus };
  }

  private get wanted(): Held {
    const { document, selection } = this.editor.state;
    return { text: document.shown, selection: document.toShownSpan(selection) };
  }

  private get newest(): Held {
    return this.candidates[this.candidates.length - 1];
  }

  /** Call once the input holds its first text. Gives the function that parts them. */
  connect(send: (write: Write) => void): () => void {
    this.send = send;
    this.write(false);
    const unsubscribe = this.editor.store.subscribe((state, previous) => {
      if (state.placement !== previous.placement && !this.isTyping) this.write(false);
    });
    return () => {
      unsubscribe();
      clearTimeout(this.selectTimer);
    };
  }

  takeText(text: string, eventCount: number): void {
    clearTimeout(this.selectTimer);
    const { held, edit } = findOrigin(this.candidates, text);
    const wasTaken = held === this.newest;
    const { wanted } = this;
    const { placement } = this.editor.state;
    this.eventCount = eventCount;
    this.candidates = [{ text, selection: caretAt(edit.start + edit.text.length) }];
    this.isTyping = true;
    this.editor.type(applyEdits(wanted.text, [wasTaken ? edit : rebase(edit, held, wanted)]));
    this.isTyping = false;
    // Android gives no line height to what is typed into an input that was given no text.
    const lacksLineHeight = this.written.content.text === '' && text.includes('\n');
    // It also holds a refused text back and applies it at its next layout, unless a newer one replaces it.
    const mustReplace = !wasTaken || lacksLineHeight;
    // A straightened quote moves no text, so the input can keep the curly one until a write is safe.
    const isDue = differsInQuotesOnly(text, this.wanted.text)
      ? ENDS_COMPOSITION.test(edit.text)
      : placement !== this.editor.state.placement;
    if (mustReplace || isDue) this.write(mustReplace);
  }

  /** Android reports where the cursor passes through during an edit, so only the last of a run is taken. */
  takeSelection(selection: Selection): void {
    clearTimeout(this.selectTimer);
    const isOvertaken = (held: Held): boolean =>
      isSameSpan(held.selection, selection) && held.text !== this.newest.text;
    if (!this.send || this.candidates.some(isOvertaken)) return;
    this.selectTimer = setTimeout(() => {
      this.newest.selection = selection;
      this.editor.select(selection);
    });
  }

  private write(mustReplace: boolean): void {
    const { wanted, eventCount } = this;
    let { content } = this.written;
    if (mustReplace || wanted.text !== this.newest.text)
      content = { text: wanted.text, revision: content.revision + 1 };
    this.written = { eventCount, content, selection: wanted.selection, focus: this.editor.state.placement.focus };
    this.candidates.push(wanted);
    clearTimeout(this.selectTimer);
    setTimeout(() => this.candidates.splice(0, this.candidates.indexOf(wanted)), SETTLE_MS);
    this.send?.(this.written);
  }
}
