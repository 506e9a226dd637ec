import type { StubMember } from './members';

function declaration({ kind, name, type, params, initial }: StubMember): string {
  const list = params.map((param) => `${param.name}: ${param.type.gdscript}`).join(', ');
  if (kind === 'signal') return `signal ${name}(${list})`;
  if (kind === 'property') return `var ${name}: ${type!.gdscript} = ${(initial ?? type!.zero).gdscript}`;
  return `func ${name}(${list}) -> ${type ? `${type.gdscript}: return ${type.zero.gdscript}` : 'void: pass'}`;
}

export function writeGdscript(header: readonly string[], members: readonly StubMember[]): string {
  const blocks = members.map((member) =>
    [...member.notes.map((note) => `# ${note}`), ...(member.doc ? [`## ${member.doc}`] : []), declaration(member)].join(
      '\n',
    ),
  );
  return `${[[...header.map((line) => `# ${line}`), 'extends Node'].join('\n'), ...blocks].join('\n\n')}\n`;
}
