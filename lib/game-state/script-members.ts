import type { Member, Names, Type } from '@/lib/game';
import { signatureOf } from './signature';

/** What the game's own script declares for an autoload, or inherits from another of the game's scripts. */
export const scriptMembersOf = (autoloadName: string, names: Names | undefined): Member[] =>
  names?.globals
    .get(autoloadName)
    ?.member.type.members()
    .filter(({ origin }) => origin === 'script') ?? [];

const shown = ({ name }: Type): string => (name === 'Variant' ? '' : name);

export const signatureOfRead = ({ kind, name, type, params }: Member): string =>
  signatureOf({
    kind,
    name,
    type: shown(type),
    params: params.map((each) => ({
      name: each.name,
      type: shown(each.type),
      defaultValue: each.isOptional ? null : undefined,
    })),
  });
