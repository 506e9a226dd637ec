import { asGuess } from '../../fixes';
import { around, codeRule } from './source';

export const unquotedKey = codeRule({
  check: 'unquoted-key',
  code: 'misread_syntax',
  onCode: {
    dictionary: ({ node }) =>
      node.entries.flatMap(({ key }) =>
        key.kind === 'literal' && typeof key.value === 'string' ? [] : { span: key, key },
      ),
  },
  describe({ key }, source) {
    const name = key.kind === 'name' && !key.receiver && key.name.text;
    const fixes = source.fix('Put it in quotes', name !== false && around(key, '"', '"'));
    return {
      message: `The game needs text in quotes for a key, and fails on ${source.quoted(key)}.`,
      // The writer may have meant that name's value.
      fixes: name && source.context.scope.find(name).member ? fixes.map(asGuess) : fixes,
    };
  },
});
