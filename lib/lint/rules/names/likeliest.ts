import { oncePer } from '@/lib/collections';
import { isGamesOwn, type Member } from '@/lib/game';
import { applyEdits, replacement } from '@/lib/text/edits';
import { COSTS, isSurelySlip, nameCost, ONE_SLIP } from '@/lib/text/nearness';
import { words } from '@/lib/text/words';
import { codeByName, type UnknownName } from '@/lib/undeclared';
import type { Source } from '../code/source';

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

export type UnknownInCode = UnknownName & { kind: 'leading' | 'member' | 'untyped' };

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

/** What may have been meant in a name's place, likeliest first. */
interface Respellings {
  near: string[];
  /** Nothing else is as near as the first, and the name is no likely name of its own. */
  isSure: boolean;
}

function search(name: string, members: readonly Member[], isLeading: boolean): Candidate[] {
  const spellings = [name.toLowerCase(), name.toLowerCase().replaceAll('_', '')];
  const synonyms = SYNONYMS.find((each) => spellings.some((spelling) => each.includes(spelling))) ?? [];
  const near = members
    .filter((member) => !isGamesOwn(member) && member.name !== name && synonyms.includes(member.name))
    .map((member) => ({ member, cost: 0 }));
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
  return (slips.length > 0 ? slips : near).sort((a, b) => a.cost - b.cost).slice(0, MAX_TRIED);
}

const searches = oncePer((_members: readonly Member[]) => new Map<string, Candidate[]>());

/** The names that may have been meant, likeliest first: near in spelling, sound in this place, and used elsewhere in the file. */
export function respellings(
  { kind, name, part }: UnknownInCode,
  members: readonly Member[],
  source: Source,
): Respellings {
  const { node, owner } = part;
  const { scope, script } = source.context;
  const known = searches(members);
  if (!known.has(name)) known.set(name, search(name, members, !owner));
  const faultsWith = (text: string): number =>
    source
      .faultsIn(applyEdits(source.whole, [replacement(node.name, text)]))
      .filter(({ check }) => check !== 'missing-using').length;
  // Only the whole project can fault a name on a value of no known type.
  const before = faultsWith(name) + Number(kind === 'untyped');
  const tested = known.get(name)!.flatMap(({ member: listed, cost }) => {
    // `Color` is both a value and a call.
    const member = (!owner && scope.find(listed.name, node.kind === 'call').member) || listed;
    const isMethod = member.kind === 'method';
    const isTelling = isGamesOwn(member) || owner !== undefined;
    // The game's own methods may be passed by name. A built-in one is only ever called.
    const spellings =
      isMethod && node.kind === 'name' ? [...(isTelling ? [member.name] : []), `${member.name}()`] : [member.name];
    // Only a plain slip is offered when it leaves something else to mend.
    const isPlain = cost <= COSTS.stray && (isMethod || node.kind === 'name') && isTelling;
    const bias =
      (cost > 0 && member.origin === 'engine' ? ENGINE_COST : 0) +
      (codeByName(script).has(member.name) ? 0 : UNUSED_COST);
    const tried = spellings.map((text) => ({
      text,
      faults: faultsWith(text),
      added: text === member.name ? 0 : BRACKETS_COST,
    }));
    const [best] = tried
      .filter(({ faults }) => faults < before || isPlain)
      .sort((a, b) => a.faults + a.added - b.faults - b.added);
    const isSlip = cost === 0 || isSurelySlip(name, member.name);
    return best
      ? [
          {
            text: best.text,
            cost: cost + bias + best.faults * FAULT_COST + best.added,
            isSlip: isSlip && best.faults < before,
          },
        ]
      : [];
  });
  tested.sort((a, b) => a.cost - b.cost);
  const first = tested.at(0);
  const second = tested.find(({ text }) => text.replace('()', '') !== first!.text.replace('()', ''));
  const isSure = first?.isSlip === true && (!second || second.cost - first.cost > COSTS.rarer);
  return { near: [first, isSure ? undefined : second].flatMap((each) => each?.text ?? []), isSure };
}
