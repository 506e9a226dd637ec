# Any `pnpm <script>` installs what is missing first, so a fresh clone needs one command.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
