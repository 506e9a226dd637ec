import { isPauseDue, type Pausing } from '@/lib/pausing';
import { callResult, sceneCall } from './calls';
import { Routine } from './routines';
import type { Expression } from './syntax';
import { format, sum } from './texts';
import { gather, just, thinned, UNKNOWN, type Context, type Thing, type Values } from './values';
import { element, objectsOf, variable } from './variables';
import type { Follower, World } from './world';

/** How many expressions a value may pass through. */
const MAX_DEPTH = 40;
/** Many times what any real game takes. Past it, whatever is asked is not known. */
const MAX_STEPS = 200_000;

function evaluate(follower: Follower, expression: Expression, context: Context): Values | Pausing<Values> {
  const isInScript = context instanceof Routine;
  switch (expression.kind) {
    case 'none':
    case 'unknown':
      return just(expression as Thing);
    case 'text':
      return just({ ...expression, from: context.from, origin: isInScript ? expression : context.entry.node });
    case 'collection':
      return just({ ...expression, context });
    case 'self':
      return isInScript ? objectsOf(follower, context.owner) : UNKNOWN;
    case 'either':
      return gather([expression.left, expression.right], (each) => follower.valuesOf(each, context));
    case 'sum':
      return sum(follower, expression.left, expression.right, context);
    case 'format':
      return format(follower, expression.left, expression.right, context);
    case 'element':
      return element(follower, expression.receiver, expression.key, context);
    case 'name':
      return isInScript ? variable(follower, expression, context) : UNKNOWN;
    case 'call':
      return isInScript ? callResult(follower, expression, context) : sceneCall(follower, expression, context);
  }
}

export function createFollower(world: World): Follower {
  const answered = new Map<object, Map<string, Values>>();
  let [depth, steps] = [0, 0];
  const follower: Follower = {
    ...world,
    mayGoOn: () => steps++ < MAX_STEPS,
    valuesOf(expression, context) {
      const subject = expression.kind === 'self' && context instanceof Routine ? context.owner : expression;
      return follower.once(subject, '', () => evaluate(follower, expression, context));
    },
    *once(subject, question, answer) {
      const answers = answered.get(subject) ?? new Map<string, Values>();
      const known = answers.get(question);
      if (known) return known;
      if (depth > MAX_DEPTH || !follower.mayGoOn()) return UNKNOWN;
      if (isPauseDue(steps)) yield;
      answered.set(subject, answers.set(question, []));
      depth++;
      const result = answer();
      const values = thinned('next' in result ? yield* result : result);
      depth--;
      answers.set(question, values);
      return values;
    },
  };
  return follower;
}
