import { CSHARP_KEYWORDS } from '@/lib/godot/names';
import { clashInCsharp, isKeywordSignal, isReservedInCsharp } from '@/lib/godot/reserved';
import type { StubMember, StubParam } from './members';

const INDENT = '    ';

const identifier = (name: string): string => (CSHARP_KEYWORDS.has(name) ? `@${name}` : name);

const xmlText = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const parameter = ({ type, name }: StubParam): string => `${type.csharp} ${identifier(name)}`;

const hasConstantDefault = ({ type, fallback }: StubParam): boolean =>
  fallback !== undefined &&
  (['bool', 'int', 'double', 'string'].includes(type.csharp) || /^(?:null|default)$/.test(fallback.csharp));

/**
 * C# takes only a constant as a parameter's default, so any other is supplied by an overload. The longest comes
 * first, since version 3 of the addon calls the first one that has enough arguments.
 */
function methodLines({ name, type, params }: StubMember): string[] {
  const required = params.findLastIndex((param) => !hasConstantDefault(param)) + 1;
  const head = (list: readonly string[]): string =>
    `public ${type?.csharp ?? 'void'} ${identifier(name)}(${list.join(', ')})`;
  const full = params.map((param, at) => parameter(param) + (at < required ? '' : ` = ${param.fallback!.csharp}`));
  const lines = [`${head(full)} ${type ? `{ return ${type.zero.csharp}; }` : '{ }'}`];
  for (let given = required - 1; params[given]?.fallback; given--) {
    const values = params.map((param, at) => (at < given ? identifier(param.name) : param.fallback!.csharp));
    lines.push(`${head(params.slice(0, given).map(parameter))} => this.${identifier(name)}(${values.join(', ')});`);
  }
  return lines;
}

/** Names keep their spelling, since dialogue finds a member by it, and only sees a property that is exported. */
function declaration(member: StubMember, taken: ReadonlySet<string>): string[] {
  const { kind, name, type, params, initial } = member;
  if (kind === 'method') return methodLines(member);
  if (kind === 'signal')
    return [`[Signal] public delegate void ${name}EventHandler(${params.map(parameter).join(', ')});`];
  // A property's accessors take these two names, which a field leaves free.
  const accessors = taken.has(`get_${name}`) || taken.has(`set_${name}`) ? '' : ' { get; set; }';
  return [`[Export] public ${type!.csharp} ${identifier(name)}${accessors} = ${initial!.csharp};`];
}

/** The form refuses these names, but an earlier release may have stored them. */
const isUnusable = (member: StubMember, signals: readonly StubMember[]): boolean =>
  isReservedInCsharp(member.name) || isKeywordSignal(member) || signals.some((signal) => clashInCsharp(signal, member));

export function csharpMembers(className: string, members: readonly StubMember[]): string {
  const taken = new Set([className, ...members.map(({ name }) => name)]);
  const signals = members.filter(({ kind }) => kind === 'signal');
  const blocks = members.map((member) =>
    (isUnusable(member, signals)
      ? [`// The ${member.kind} ${member.name} is left out: C# needs its name for something else. Rename it.`]
      : [
          ...member.notes.map((note) => `// ${note}`),
          ...(member.doc ? [`/// <summary>${xmlText(member.doc)}</summary>`] : []),
          ...declaration(member, taken),
        ]
    )
      .map((line) => `${INDENT}${line}\n`)
      .join(''),
  );
  return blocks.join('\n');
}

export function csharpFile(header: readonly string[], className: string, members: string): string {
  const opening = [
    ...header.map((line) => `// ${line}`),
    'using Godot;',
    '',
    `public partial class ${className} : Node`,
    '{',
  ];
  return `${opening.join('\n')}\n${members}}\n`;
}
