import { lazily } from '@/lib/collections';
import type { Member } from '@/lib/game';
import { isIdentifier } from '@/lib/script';
import { guessUse } from '@/lib/undeclared';
import { changeFix, ranked } from '../../fixes';
import type { Description, DraftFix, Finding } from '../../rule';
import { didYouMean } from '../../wording';
import type { Source } from '../code/source';
import { declareFixes } from './declare';
import { changeEverywhere, writtenFor } from './every-use';
import { fitsPlaceOf, heirsOf } from './heirs';
import { respellings, type UnknownInCode } from './likeliest';

const MAX_CHOICES = 60;

interface Candidates {
  members: readonly Member[];
  /** Those that it could have been renamed to, if they are not the same. */
  heirs?: readonly Member[];
  /** Other readings, which come after a near name. */
  others?: readonly DraftFix[];
}

/**
 * Words and fixes an unknown name. A slip is mended in its place. Anything less sure is offered for all its uses at
 * once, since the programmer may have renamed the member.
 */
export function describeUnknown(
  finding: Finding<UnknownInCode>,
  lack: string,
  { members, heirs = members, others = [] }: Candidates,
  source: Source,
): Description {
  const { context } = source;
  const here = (text: string): DraftFix =>
    changeFix(finding.where, finding.span, writtenFor(finding, text, context.scope));
  const everywhere = (text: string): DraftFix =>
    (isIdentifier(text) && changeEverywhere(finding, text, context)) || here(text);
  const { near, isSure } = respellings(finding, members, source);
  const message = lack + didYouMean(near.map((text) => writtenFor(finding, text, context.scope)));
  const declares = declareFixes(finding, context);
  if (isSure) return { message, fixes: ranked([here(near[0]), ...others, ...declares], true) };

  const fits = fitsPlaceOf(finding, context);
  const renamed = lazily(() => heirsOf(finding.name, heirs.filter(fits), context.project));
  // Only the game's scripts can have changed behind the writer's back.
  const heir = near.length === 0 && context.names.game && renamed().isFirstLikely ? renamed().names.slice(0, 1) : [];
  const [changes, later] = [near.slice(0, 1), [...near.slice(1), ...heir]].map((texts) => texts.map(everywhere));
  const fixes = [...changes, ...others, ...declares.slice(0, 1), ...later, ...declares.slice(1)];
  // The capital of `Audio.play()` tells a global from an object of the scene, but a lone name could belong to any.
  const hasOneHome = declares.length === 1 || guessUse(finding.part).next !== undefined;
  return {
    message,
    fixes: ranked(fixes, hasOneHome && fixes.length === declares.length),
    choices: heirs.some(fits)
      ? { title: 'Change to another name', fixes: () => renamed().names.slice(0, MAX_CHOICES).map(everywhere) }
      : undefined,
  };
}
