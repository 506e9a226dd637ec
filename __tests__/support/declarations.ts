export const signature = ({ autoloadName, member }) => {
  if (!member) return autoloadName;
  const params = member.params.map(({ type, defaultValue }) => (defaultValue ? `${type} = ${defaultValue}` : type));
  const list = member.kind === 'property' ? '' : `(${params.join(', ')})`;
  return `${autoloadName || 'Scene'}: ${member.kind} ${member.name}${list} ${member.type}`.trim();
};

export function withDeclared(globals, declarations) {
  const all = structuredClone(globals);
  for (const { autoloadName, member } of declarations) {
    if (!all.some((each) => each.autoloadName === autoloadName)) all.push({ autoloadName, members: [] });
    if (member) all.find((each) => each.autoloadName === autoloadName).members.push(member);
  }
  return all;
}
