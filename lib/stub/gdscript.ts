import type { StubMember, StubParam } from './members';

const parameter = ({ name, type, fallback }: StubParam): string =>
  `${name}: ${type.gdscript}${fallback ? ` = ${fallback.gdscript}` : ''}`;

function declaration({ kind, name, type, params, initial }: StubMember): string {
  const list = params.map(parameter).join(', ');
  if (kind === 'signal') return `signal ${name}(${list})`;
  if (kind === 'property') return `var ${name}: ${type!.gdscript} = ${initial!.gdscript}`;
  return `func ${name}(${list}) -> ${type ? `${type.gdscript}: return ${type.zero.gdscript}` : 'void: pass'}`;
}

export function gdscriptMembers(members: readonly StubMember[]): string {
  const blocks = members.map((member) =>
    [...member.notes.map((note) => `# ${note}`), ...(member.doc ? [`## ${member.doc}`] : []), declaration(member)].join(
      '\n',
    ),
  );
  return blocks.map((block) => `${block}\n`).join('\n');
}

export function gdscriptFile(header: readonly string[], members: string): string {
  const opening = [...header.map((line) => `# ${line}`), 'extends Node'];
  return `${opening.join('\n')}\n${members && `\n${members}`}`;
}
