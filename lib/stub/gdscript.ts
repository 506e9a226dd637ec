import type { StubMember, StubParam } from './members';

const parameter = ({ name, type, fallback }: StubParam): string =>
  `${name}: ${type.gdscript}${fallback ? ` = ${fallback.gdscript}` : ''}`;

function declaration({ kind, name, type, params, initial }: StubMember): string {
  const list = params.map(parameter).join(', ');
  if (kind === 'signal') return `signal ${name}(${list})`;
  if (kind === 'property') return `var ${name}: ${type!.gdscript} = ${initial!.gdscript}`;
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
