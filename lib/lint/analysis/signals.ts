import { isDot, type Code, type Expression, type Line } from '@/lib/script';
import type { DeclaredMember } from '../rules/legacy';
import { topLevelTokens } from './effects';
import type { GameState } from './game-state';

/** Godot names a signal for what has happened. These are the usual names that are not in the past tense. */
const EVENT_WORD = /(?:^|_)(?:\w+[^e_]ed|timeout|ready|done|complete|frame|signal)(?:_|$)|^on_|._(?:end|finish)$/;
const WAITING_KEYWORD = /(?:do|\$>) *$/;

export const isNamedLikeSignal = (name: string): boolean =>
  EVENT_WORD.test(name.replace(/(?<=[a-z])(?=[A-Z])/g, '_').toLowerCase());

/** The names of `a.b.c`, or null for any other expression. */
export function namePath(expression: Expression): string[] | null {
  const tokens = topLevelTokens(expression);
  const isPath = tokens.every((token, at) => isDot(token) === (at % 2 === 1));
  if (!isPath || tokens[tokens.length - 1].type !== 'name') return null;
  return tokens.filter((_, at) => at % 2 === 0).map(({ text }) => text);
}

function declarationsOf(path: readonly string[], state: GameState): DeclaredMember[] {
  const name = path[path.length - 1];
  const owners = path.length === 1 ? state.ownersOf(name) : path.length === 2 ? [path[0]] : [];
  return owners.flatMap((owner) => state.globals.get(owner)?.get(name) ?? []);
}

/** `do door.opened` calls nothing, and holds the dialogue until that signal is sent. */
export function waitsForSignal(line: Line, code: Code, state: GameState): boolean {
  const path = namePath(code.expression);
  if (!path || !WAITING_KEYWORD.test(line.text.slice(code.frame?.start ?? line.head, code.start))) return false;
  const declared = declarationsOf(path, state);
  return declared.length > 0
    ? declared.some(({ kind }) => kind === 'signal')
    : isNamedLikeSignal(path[path.length - 1]);
}
