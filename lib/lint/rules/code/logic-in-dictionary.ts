import { around, codeRule } from './source';

export const logicInDictionary = codeRule({
  check: 'logic-in-dictionary',
  code: 'misread_syntax',
  onCode: {
    // Version 4 takes all the earlier entries for the left side of the `and` or `or`.
    dictionary: ({ node }, { version }) =>
      version === 4 &&
      node.entries.flatMap(({ value }, at) => (at > 0 && value.kind === 'logic' ? { span: value, value } : [])),
  },
  describe: ({ value }, source) => ({
    message: 'Version 4 mixes up the entries of a dictionary when "and" or "or" stands outside brackets.',
    fixes: source.fix('Add brackets', around(value, '(', ')')),
  }),
});
