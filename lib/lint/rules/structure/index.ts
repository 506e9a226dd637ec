export { brokenBlock } from './broken-block';
export { oneLineBlock } from './one-line-block';
export { orphanBranch } from './orphan-branch';
export { overIndent } from './over-indent';
export { refusedIndent, spaceIndent } from './space-indent';
