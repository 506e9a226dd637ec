import type { GlobalWithMembers } from '@/lib/model/records';
import { csharpFile, csharpMembers } from './csharp';
import { gdscriptFile, gdscriptMembers } from './gdscript';
import { prepareMember } from './members';

export interface Stub {
  name: string;
  text: string;
}

const KIND_ORDER = ['signal', 'property', 'method'];

/** The members alone, to paste into a script that the game has already. */
export function generateMembers({ autoloadName, language, members }: GlobalWithMembers): string {
  const prepared = members.map(prepareMember).sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
  return language === 'csharp' ? csharpMembers(autoloadName, prepared) : gdscriptMembers(prepared);
}

export function generateStub(global: GlobalWithMembers): Stub {
  const { autoloadName, language } = global;
  const header = [
    `Register this file as an autoload named ${autoloadName}:`,
    'Project > Project Settings > Globals > Autoload.',
    `Dialogue finds a bare name only with "using ${autoloadName}" in its file,`,
    `or with ${autoloadName} in the addon's State Autoload Shortcuts setting.`,
  ];
  return language === 'csharp'
    ? { name: `${autoloadName}.cs`, text: csharpFile(header, autoloadName, generateMembers(global)) }
    : { name: `${autoloadName}.gd`, text: gdscriptFile(header, generateMembers(global)) };
}
