# Any `pnpm <script>` installs what is missing first, so a fresh clone needs one command.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
# The web build names its assets after their folders, and many static servers hide pnpm's usual ".pnpm".
nodeLinker: hoisted
patchedDependencies:
  expo-file-system@57.0.7: patches/expo-file-system@57.0.7.patch
  expo-sqlite@57.0.7: patches/expo-sqlite@57.0.7.patch
