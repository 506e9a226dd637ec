import type { GlobalWithMembers } from '@/lib/model/records';
import { writeCsharp } from './csharp';
import { writeGdscript } from './gdscript';
import { prepareMember } from './members';

export interface Stub {
  name: string;
  text: string;
}

const KIND_ORDER = ['signal', 'property', 'method'];

export function generateStub({ autoloadName, language, members }: GlobalWithMembers): Stub {
  const header = [
    `Register this file as an autoload named ${autoloadName}:`,
    'Project > Project Settings > Globals > Autoload.',
    `Dialogue finds a bare name only with "using ${autoloadName}" in its file,`,
    `or with ${autoloadName} in the addon's State Autoload Shortcuts setting.`,
  ];
  const prepared = members.map(prepareMember).sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
  return language === 'csharp'
    ? { name: `${autoloadName}.cs`, text: writeCsharp(header, autoloadName, prepared) }
    : { name: `${autoloadName}.gd`, text: writeGdscript(header, prepared) };
}
