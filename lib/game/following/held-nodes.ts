import type { Pausing } from '@/lib/pausing';
import type { GameNode } from '../game';
import { forEachMatch } from '../reading/stretches';
import type { Follower } from './world';
import { NodeSet } from './node-set';
import type { SearchedScript } from './routines';
import { withCSharpName } from './runs';
import { under } from './values';

const STARTS_AS_NODE = /^[^\n=]*=[ \t]*(?:[$%]|get_node|get_parent|owner\b)/;
const ASSIGNMENT = /(?:^ |[\t:;.]) *(\w+)[ \t]*=[^=]/gm;

/** Notes on each class the nodes that its untyped variables hold, as in `@onready var anim = $Anim`. */
export function* markHeldNodes(script: SearchedScript, follower: Follower): Pausing {
  if (!script.words.has('onready')) return;
  const reassigned = new Set<string>();
  yield* forEachMatch(script.text, ASSIGNMENT, ([, name]) => reassigned.add(name));
  for (const routine of follower.routines.of(script)) {
    const { member, owner } = routine;
    if (member?.kind !== 'property' || member.type !== '' || !STARTS_AS_NODE.test(routine.text)) continue;
    if (reassigned.has(member.name)) continue;
    const held = new NodeSet();
    for (const { thing } of yield* follower.valuesOf(routine.body.results[0], routine))
      held.addThing(member.name, thing);
    for (const node of held.list()) (owner.heldNodes ??= []).push(node);
    yield;
  }
}

/** The nodes that the game offers to all dialogue, each under its alias. */
export function* findContexts(follower: Follower): Pausing<GameNode[]> {
  const contexts = new NodeSet();
  for (const name of withCSharpName('register_state_context')) {
    for (const { node, routine } of yield* follower.uses.callsNamed(name)) {
      if (node.args.length < 2) continue;
      const targets = yield* follower.valuesOf(node.args[1].value, routine);
      for (const alias of yield* follower.valuesOf(node.args[0].value, routine)) {
        for (const { thing } of under(alias, targets))
          if (alias.thing.kind === 'text') contexts.addThing(alias.thing.text, thing);
        yield;
      }
    }
  }
  return contexts.list();
}
