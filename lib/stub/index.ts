import type { GlobalWithMembers } from '@/lib/model/records';
import { writeCsharp } from './csharp';
import { writeGdscript } from './gdscript';
import { oneLine, prepareMember } from './members';

export interface Stub {
  name: string;
  text: string;
}

const KIND_ORDER = ['signal', 'property', 'method'];

const howToRegister = (autoloadName: string): string[] => [
  `Register this file as an autoload named ${autoloadName}:`,
  'Project > Project Settings > Globals > Autoload.',
  `Dialogue finds a bare name only with "using ${autoloadName}" in its file,`,
  `or with ${autoloadName} in the addon's State Autoload Shortcuts setting.`,
];

/** With `scriptPath`, the game has the autoload already, and the stub holds what its script lacks. */
export function generateStub({ autoloadName, language, members }: GlobalWithMembers, scriptPath?: string): Stub {
  const header = scriptPath ? [`Copy these members into ${oneLine(scriptPath)}.`] : howToRegister(autoloadName);
  const prepared = members.map(prepareMember).sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
  return language === 'csharp'
    ? { name: `${autoloadName}.cs`, text: writeCsharp(header, autoloadName, prepared) }
    : { name: `${autoloadName}.gd`, text: writeGdscript(header, prepared) };
}
