import { oncePer } from '@/lib/collections';
import { isGamesOwn, type Member } from '@/lib/game';
import { readExpression, type Code } from '@/lib/script';
import { applyEdits, replacement } from '@/lib/text/edits';
import { COSTS, nameCost, ONE_SLIP } from '@/lib/text/nearness';
import { words } from '@/lib/text/words';
import { checkCode } from '../../analysis/code/check-code';
import type { NameUseFinding } from '../../analysis/code/findings';
import { usedIn } from '../../analysis/slips/known-names';
import type { HandlerContext } from '../handler';

/** What other languages call the same thing. */
const SYNONYMS = [
  'has contains includes include haskey containskey',
  'size length len count',
  'append push add',
  'erase remove delete',
  'find indexof index',
  'is_empty empty',
  'pop_back pop',
  'pop_front shift',
  'front first',
  'back last',
  'pick_random random choice sample',
  'duplicate copy clone',
  'begins_with startswith',
  'to_upper upper uppercase touppercase upcase',
  'to_lower lower lowercase tolowercase downcase',
  'strip_edges strip trim',
  'substr substring',
  'null nil none undefined',
  'debug print prints printerr print_debug',
  'wait sleep delay',
  'self this',
].map(words);

const MAX_TRIED = 8;
const SHORT_WORD = 4;
const FAULT_COST = 1;
const ENGINE_COST = 0.25;
const UNUSED_COST = 0.35;
const BRACKETS_COST = 0.2;

interface Candidate {
  member: Member;
  cost: number;
}

function synonymsIn(members: readonly Member[], name: string): Candidate[] {
  const spellings = [name.toLowerCase(), name.toLowerCase().replaceAll('_', '')];
  const group = SYNONYMS.find((each) => spellings.some((spelling) => each.includes(spelling))) ?? [];
  return group.flatMap((synonym) => {
    const member = members.find((each) => each.name === synonym && !isGamesOwn(each));
    return member && synonym !== name ? [{ member, cost: 0 }] : [];
  });
}

function search(name: string, members: readonly Member[], isLeading: boolean): Candidate[] {
  const near = synonymsIn(members, name);
  for (const member of members) {
    const cost = nameCost(name, member.name);
    // Godot has so many leading names that any word is somewhat like one, and any short word is a slip away.
    const isTelling =
      !isLeading ||
      isGamesOwn(member) ||
      (cost <= ONE_SLIP && (member.origin !== 'engine' || name.length > SHORT_WORD));
    if (cost > 0 && cost < Infinity && isTelling) near.push({ member, cost });
  }
  const slips = near.filter(({ cost }) => cost <= ONE_SLIP);
  return (slips.length > 0 ? slips : near)
    .map(({ member, cost }) => ({ member, cost: cost + (cost > 0 && member.origin === 'engine' ? ENGINE_COST : 0) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_TRIED);
}

const searches = oncePer((_members: readonly Member[]) => new Map<string, Candidate[]>());

const faultsIn = (code: Code, context: HandlerContext): number =>
  checkCode(code, context).faults.filter(({ check }) => check !== 'missing-using').length;

/** The name that was most likely meant: near in spelling, sound in this place, and used elsewhere in the file. */
export function likeliestOf(
  members: readonly Member[],
  finding: NameUseFinding,
  context: HandlerContext,
): string | undefined {
  const { name, node, code } = finding;
  const known = searches(members);
  if (!known.has(name)) known.set(name, search(name, members, finding.check === 'unknown-name'));
  const before = faultsIn(code, context);
  const faultsWith = (text: string): number => {
    const source = applyEdits(code.expression.source, [replacement(node.name, text)]);
    return faultsIn({ ...code, expression: readExpression(source, code.role === 'condition') }, context);
  };
  const ranked = known.get(name)!.flatMap(({ member, cost }) => {
    const isMethod = member.kind === 'method';
    const isTelling = isGamesOwn(member) || node.receiver !== null;
    // The game's own methods may be passed by name. A built-in one is only ever called.
    const spellings =
      isMethod && node.kind === 'name' ? [...(isTelling ? [member.name] : []), `${member.name}()`] : [member.name];
    // Only a plain slip is offered when it leaves something else to mend.
    const isPlain = cost <= COSTS.stray && (isMethod || node.kind === 'name') && isTelling;
    const unused = usedIn(context.script).has(member.name) ? 0 : UNUSED_COST;
    return spellings.flatMap((text) => {
      const faults = faultsWith(text);
      const added = text === member.name ? 0 : BRACKETS_COST;
      return faults < before || isPlain ? [{ text, cost: cost + faults * FAULT_COST + unused + added }] : [];
    });
  });
  return ranked.sort((a, b) => a.cost - b.cost)[0]?.text;
}
