const { existsSync, readFileSync, statSync } = require('node:fs');
const { dirname, join, relative } = require('node:path');
const { preProcessFile } = require('typescript');

const ENDINGS = ['.ts', '.tsx', '/index.ts'];

/** The project's own file that an import names, if it names one. */
function resolve(root, file, name) {
  const path = name.startsWith('@/') ? join(root, name.slice(2)) : name.startsWith('.') && join(dirname(file), name);
  return path && ENDINGS.map((ending) => path + ending).find(existsSync);
}

/** By path. An editor keeps ESLint running while files change. */
const known = new Map();

function importsOf(root, file) {
  const changedAt = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
  if (changedAt === undefined) return [];
  if (known.get(file)?.changedAt !== changedAt) {
    const { importedFiles } = preProcessFile(readFileSync(file, 'utf8'));
    known.set(file, { changedAt, files: importedFiles.flatMap(({ fileName }) => resolve(root, file, fileName) || []) });
  }
  return known.get(file).files;
}

/** The shortest chain of imports from one file to another. `chains` keeps the files from which an earlier search found none. */
function chainBetween(root, from, to, chains) {
  if (chains.has(from)) return undefined;
  chains.set(from, [from]);
  const queue = [from];
  for (const file of queue) {
    if (file === to) return chains.get(file);
    for (const next of importsOf(root, file).filter((each) => !chains.has(each))) {
      chains.set(next, [...chains.get(file), next]);
      queue.push(next);
    }
  }
  return undefined;
}

/** An ESLint rule. `import/no-cycle` passes over imports of types, of which most circles are made. */
module.exports = {
  create({ cwd: root, filename, report }) {
    const chains = new Map();
    return {
      ':matches(ImportDeclaration, ExportNamedDeclaration, ExportAllDeclaration) > Literal.source'(node) {
        const imported = resolve(root, filename, node.value);
        const chain = imported && chainBetween(root, imported, filename, chains);
        if (chain)
          report({ node, message: `An import circle: ${chain.map((file) => relative(root, file)).join(' > ')}` });
      },
    };
  },
};
