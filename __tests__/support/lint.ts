import { Linter } from '@/lib/lint';
import { applyEdits } from '@/lib/text/edits';

export const GLOBALS = [
  {
    autoloadName: 'GameState',
    members: [
      { kind: 'property', name: 'gold', type: 'int' },
      { kind: 'property', name: 'has_key', type: 'bool' },
      { kind: 'method', name: 'give', type: 'void', params: [{ name: 'item', type: 'String' }] },
      { kind: 'method', name: 'rest', type: 'void', params: [] },
      { kind: 'signal', name: 'door_opened', type: '', params: [] },
    ],
  },
  { autoloadName: 'Quests', members: [{ kind: 'property', name: 'stage', type: 'int' }] },
];

export const SHORTCUTS = GLOBALS.map((global) => ({ ...global, shortcut: true }));

export function lint(
  text,
  { version = 4, globals = [], others = {}, game, cast, renamedCues, linter = new Linter() } = {},
) {
  const files = Object.entries({ 'main.dialogue': text, ...others }).map(([path, content]) => ({
    id: path,
    path,
    content,
  }));
  return linter
    .lint({ files, globals, game, cast, renamedCues, addonVersion: version })
    .filter(({ fileId }) => fileId === 'main.dialogue');
}

export const brief = (problems) => problems.map(({ line, code, severity }) => `${line} ${code} ${severity}`);

export const afterFirstFix = (text, options) => applyEdits(text, lint(text, options)[0].fixes[0].edits);
