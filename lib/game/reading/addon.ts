const DISPATCH =
  /^([ \t]+)match (?:function_name|expression\[0\]\.function):[ \t\r]*\n((?:\1[ \t].*\r?\n|[ \t\r]*\n)*)/gm;
const CASE = /^[ \t]+(&?"\w+"(?:, *&?"\w+")*):/gm;

export const isAddonRuntime = (path: string): boolean => /(?:^|\/)dialogue_manager\/dialogue_manager\.gd$/.test(path);

/** The names in the `match` blocks by which the addon picks out the calls that it builds in. */
export function readAddonCalls(text: string): string[] {
  const cases = [...text.matchAll(DISPATCH)].flatMap(({ 2: block }) => [...block.matchAll(CASE)]);
  return [...new Set(cases.flatMap(([, names]) => names.match(/\w+/g)!))];
}
