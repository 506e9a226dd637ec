import { groupBy, oncePer } from '@/lib/collections';
import { VARIANT } from '@/lib/game';
import { toMember } from '@/lib/game/layers';
import type { CodeContext } from '@/lib/typing';
import type { Project } from '@/lib/project';
import { isDot } from '@/lib/script';
import type { CodeSite } from './code-site';
import { nameCounter } from './name-counts';
import type { Offer } from './offers';

/** What follows a name: a call's empty brackets, its arguments, a dot, or anything else. */
type Sequel = '()' | '(' | '.' | '';

interface UsedName {
  /** What stands before its dot. Empty for a leading name. */
  owner: string;
  name: string;
  lower: string;
  sequels: Sequel[];
  uses: number;
}

const formsIn = nameCounter((tokens, at) => {
  const [{ type, text }, next] = [tokens[at], tokens[at + 1]];
  const owner = isDot(tokens[at - 1]) ? (tokens[at - 2]?.text ?? '.') : '';
  const sequel: Sequel = type === 'call' ? (next?.type === ')' ? '()' : '(') : isDot(next) ? '.' : '';
  return [owner, text, sequel].join('\n');
});

/** The most used first. */
const usedNamesIn = oncePer((project: Project): UsedName[] =>
  [...groupBy(formsIn(project), ([form]) => form.slice(0, form.lastIndexOf('\n')))]
    .map(([path, forms]) => {
      const [owner, name] = path.split('\n');
      const sequels = forms.map(([form]) => form.slice(path.length + 1) as Sequel);
      return {
        owner,
        name,
        lower: name.toLowerCase(),
        sequels,
        uses: forms.reduce((sum, [, count]) => sum + count, 0),
      };
    })
    .sort((a, b) => b.uses - a.uses),
);

function offerOf({ name, sequels }: UsedName, qualifier: string): Offer {
  const params = sequels.includes('(') ? [{ name: 'value', type: '' }] : [];
  const kind = params.length > 0 || sequels.includes('()') ? 'method' : 'property';
  const member = toMember({ kind, name, type: '', params }, 'form', () => VARIANT);
  return { member, qualifier, home: 'in your scripts', isOwner: sequels.every((sequel) => sequel === '.') };
}

/** What must be written before the name here. Null if it cannot stand here. */
function qualifierOf({ owner, name }: UsedName, { receiver }: CodeSite, { scope }: CodeContext): string | null {
  if (receiver) return 'name' in receiver && receiver.name.text === owner ? '' : null;
  // The addon's own names are offered anyway.
  if (owner === '') return scope.find(name).member ? null : '';
  if (scope.usings.includes(owner)) return '';
  return /^[A-Z]/.test(owner) ? `${owner}.` : null;
}

/** With nothing declared, the scripts' own names are all that there is to go by. */
export function* usedOffers(site: CodeSite, context: CodeContext, project: Project): Generator<Offer> {
  const prefix = site.typed.toLowerCase();
  const offered = new Set<string>();
  for (const used of usedNamesIn(project)) {
    // A name's one use may be the word that is being typed.
    if (!used.lower.startsWith(prefix) || (used.name === site.word && used.uses === 1)) continue;
    const qualifier = qualifierOf(used, site, context);
    if (qualifier === null || offered.has(qualifier + used.name)) continue;
    offered.add(qualifier + used.name);
    yield offerOf(used, qualifier);
  }
}
