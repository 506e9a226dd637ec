import { addTo } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { HIDING, ONCE_A_FILE, type Hiding } from './hiding';
import type { FileFinding } from './rule';

const isEchoOf = (echo: FileFinding, cause: FileFinding): boolean =>
  !(echo.line === cause.line && cause.rule.leaves?.(cause.finding, echo.finding, echo.rule.check)) &&
  !echo.rule.outlives?.(echo.finding, cause.finding);

/** A cause takes on the refusal of what it hides. */
function* hide(row: Hiding, byCheck: ReadonlyMap<string, FileFinding[]>, hidden: Set<FileFinding>): Pausing {
  const { key, echoKey = key } = row;
  const [causes, echoes] = [row.causes, row.echoes].map((checks) =>
    [...byCheck].filter(([check]) => checks.includes(check)).map(([, all]) => all),
  );
  if (causes.length === 0 || echoes.length === 0) return;
  const byKey = new Map<unknown, FileFinding[]>();
  let count = 0;
  for (const all of causes) {
    for (const cause of all) {
      const own = hidden.has(cause) ? undefined : key(cause);
      if (own !== undefined) addTo(byKey, own, cause);
      if (isPauseDue(count++)) yield;
    }
  }
  for (const all of byKey.size > 0 ? echoes : []) {
    for (const echo of all) {
      if (isPauseDue(count++)) yield;
      const cause = hidden.has(echo) ? undefined : byKey.get(echoKey(echo))?.find((each) => isEchoOf(echo, each));
      if (!cause || cause === echo) continue;
      hidden.add(echo);
      if (echo.finding.refused && !cause.finding.refused) cause.finding = { ...cause.finding, refused: true };
    }
  }
}

/** Applies the hiding table, so that one cause gives one problem. Keeps the order. */
export function* withoutEchoes(found: readonly FileFinding[]): Pausing<readonly FileFinding[]> {
  if (found.length < 2) return found;
  const byCheck = new Map<string, FileFinding[]>();
  const hidden = new Set<FileFinding>();
  for (let at = 0; at < found.length; at++) {
    const { check } = found[at].rule;
    if (byCheck.has(check) && ONCE_A_FILE.includes(check)) hidden.add(found[at]);
    else addTo(byCheck, check, found[at]);
    if (isPauseDue(at)) yield;
  }
  for (const row of HIDING) yield* hide(row, byCheck, hidden);
  if (hidden.size === 0) return found;
  const left: FileFinding[] = [];
  for (let at = 0; at < found.length; at++) {
    if (!hidden.has(found[at])) left.push(found[at]);
    if (isPauseDue(at)) yield;
  }
  return left;
}
