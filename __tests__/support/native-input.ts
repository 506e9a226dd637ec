/**
 * A phone's text input, as `ReactEditText.kt` and `RCTTextInputComponentView.mm` behave. It edits its own text at once
 * and reports later. It refuses a command that carries an older event count than its own, and never says so.
 */
export class NativeInput {
  eventCount = 0;
  refused = 0;
  replacements = 0;
  /** What is on its way to JavaScript, and what is on its way here. */
  events = [];
  commands = [];

  constructor(platform, text, { onChange, onSelectionChange }) {
    Object.assign(this, { platform, text, onChange, onSelectionChange, selection: { start: 0, end: 0 } });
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

  setTextAndSelection(eventCount, text, start, end) {
    this.commands.push(() => {
      if (eventCount < this.eventCount) return void this.refused++;
      if (text !== null) {
        this.text = text;
        this.replacements++;
      }
      // Android reports the cursor's moves whoever makes them, the one that replacing the text causes too.
      if (this.platform === 'ios') return void (this.selection = { start, end });
      if (text !== null) this.select(Math.min(this.selection.end, text.length));
      this.select(start, end);
    });
  }

  deliverEvents() {
    for (const deliver of this.events.splice(0)) deliver();
  }

  runCommands(count = Infinity) {
    for (const run of this.commands.splice(0, count)) run();
  }
}
