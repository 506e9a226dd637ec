/**
 * A phone's text input, as `ReactEditText.kt` and `RCTTextInputComponentView.mm` behave. It edits its own text at once
 * and reports later. It refuses a text that carries an older event count than its own, and never says so.
 * A text reaches it by a command, or by its props (`AndroidTextInputShadowNode.cpp`, `BaseTextInputShadowNode.h`).
 */
export class NativeInput {
  eventCount = 0;
  refused = 0;
  replacements = 0;
  /** What is on its way to JavaScript, and what is on its way here. */
  events = [];
  commands = [];

  /** `given` is the text in its props, as a new object whenever that text or its style changes. */
  constructor(platform, given, { onChange, onSelectionChange, onHandled }) {
    Object.assign(this, { platform, given, onChange, onSelectionChange, onHandled });
    Object.assign(this, { text: given.text, selection: { start: 0, end: 0 } });
  }

  select(start, end = start) {
    const selection = (this.selection = { start, end });
    this.events.push(() => this.onSelectionChange(selection));
  }

  /** Types over the selection and the `erased` characters before it. */
  type(typed, erased = 0) {
    const start = this.selection.start - erased;
    const text = (this.text = this.text.slice(0, start) + typed + this.text.slice(this.selection.end));
    // Android counts once for its state and once for its event.
    const eventCount = (this.eventCount += this.platform === 'android' ? 2 : 1);
    this.events.push(() => this.onChange(text, eventCount));
    this.select(start + typed.length);
  }

  backspace() {
    this.type('', Number(this.selection.start === this.selection.end));
  }

  setProps(given, eventCount) {
    // Android leaves an overtaken text for its next layout, where iOS drops it.
    if (given === this.given || (this.platform === 'android' && eventCount < this.eventCount)) return;
    this.given = given;
    this.commands.push(() => {
      if (eventCount < this.eventCount) return;
      // Both keep a caret as far from the end as it was.
      const { start, end } = this.selection;
      const shift = start === end ? given.text.length - this.text.length : 0;
      const moved = (offset) => Math.max(0, Math.min(offset + shift, given.text.length));
      this.replaceText(given.text, moved(start), moved(end));
    });
  }

  setTextAndSelection(eventCount, text, start, end) {
    this.commands.push(() => {
      if (eventCount < this.eventCount) return void this.refused++;
      const cursor = Math.min(this.selection.end, text?.length);
      if (text !== null) this.replaceText(text, cursor, cursor);
      this.moveTo(start, end);
    });
  }

  replaceText(text, start, end) {
    this.text = text;
    this.replacements++;
    this.moveTo(start, end);
  }

  /** Android reports the cursor's moves whoever makes them. */
  moveTo(start, end) {
    if (this.platform === 'android') this.select(start, end);
    else this.selection = { start, end };
  }

  /** What one commit sends lands in one go. */
  commit(send) {
    const earlier = this.commands.length;
    send();
    const sent = this.commands.splice(earlier);
    if (sent.length > 0) this.commands.push(() => sent.forEach((run) => run()));
  }

  /** React commits once after each event. */
  deliverEvents() {
    for (const deliver of this.events.splice(0)) {
      deliver();
      this.commit(this.onHandled);
    }
  }

  runCommands(count = Infinity) {
    for (const run of this.commands.splice(0, count)) run();
  }
}
