import { lineNumberOf, type PlayPosition } from '@/lib/project/flow';
import { NOTES } from './notes';
import type { Asked, Entry, Happening, PlayState, Visit } from './state';

/** What has been played so far. */
export class Trail {
  readonly transcript: Entry[];
  readonly path: Visit[];

  constructor({ transcript, path }: Pick<PlayState, 'transcript' | 'path'>) {
    this.transcript = [...transcript];
    this.path = [...path];
  }

  visit(place: PlayPosition, isJoin: boolean): void {
    const text = place.node ? place.node.line.text.trim() : 'End of file';
    this.path.push({ fileId: place.script.id, line: lineNumberOf(place), text, isJoin });
  }

  log(place: PlayPosition, happening: Happening): void {
    this.transcript.push({ ...happening, fileId: place.script.id, line: lineNumberOf(place) });
  }

  logAnswers(place: PlayPosition, answers: readonly (Asked | null)[]): void {
    for (const answer of answers)
      if (answer?.holds !== undefined) this.log(place, { type: 'condition', text: answer.text, holds: answer.holds });
  }

  /** Marks the boundary where play comes back into the middle of a cue. */
  logReturn(place: PlayPosition): void {
    const { node, part } = place;
    if (!node || node.line.kind === 'cue') return;
    const cue = part.section.cues.findLast(({ index }) => index < node.index);
    this.log(place, { type: 'cue', text: cue?.line.name ?? 'top of the file', isReturn: true });
  }

  note(place: PlayPosition, name: keyof typeof NOTES): void {
    this.log(place, { type: 'note', text: NOTES[name] });
  }

  /** True when speech has been played since the last response. */
  get endsInSpeech(): boolean {
    return this.transcript.findLast(({ type }) => type === 'say' || type === 'response')?.type === 'say';
  }

  hasSpeechSince(start: number): boolean {
    return this.transcript.some(({ type }, at) => at >= start && type === 'say');
  }
}
