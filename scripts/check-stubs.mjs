// Compiles stubs of all that the forms accept, outside CI. Needs `godot` on PATH. C# is checked too when
// GODOT_SHARP_DIR holds GodotSharp.dll and Godot.SourceGenerators.dll, and then needs `dotnet`.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';

const GODOT_SHARP_DIR = process.env.GODOT_SHARP_DIR;
const folder = mkdtempSync(join(tmpdir(), 'stubs-'));
const write = (name, text) => writeFileSync(join(folder, name), text);

function run(command, ...args) {
  const { error, stdout } = spawnSync(command, args, { cwd: folder, encoding: 'utf8', maxBuffer: 2 ** 28 });
  if (error) throw new Error(`${command} could not be run: ${error.message}`);
  return stdout.split('\n');
}

/** Godot compiles each stub, and compares its value with that of the text as typed, where that is GDScript too. */
const COMPARER = `extends SceneTree
func made(source: String) -> Object:
	var script := GDScript.new()
	script.source_code = source
	return script.new() if script.reload() == OK else null
func _init() -> void:
	var compared := 0
	for each in JSON.parse_string(FileAccess.get_file_as_string("cases.json")):
		var stub := made(each.stub)
		var typed := made(each.typed) if each.typed else null
		if stub == null:
			print("FAULT does not compile: ", each.label)
		elif typed:
			compared += 1
			var wanted: Variant = typed.value
			for value in [stub.value, stub.give.call() if stub.has_method("give") else stub.value]:
				if typeof(value) != typeof(wanted) or (value != wanted and var_to_str(value) != var_to_str(wanted)):
					print("FAULT %s gives %s, not %s" % [each.label, var_to_str(value), var_to_str(wanted)])
	print("DONE %d values compared" % compared)
`;

function checkGdscript(cases, generateStub) {
  const rows = cases.map(({ label, global, typed }) => ({
    label,
    typed: typed ? `extends Node\n${typed}` : '',
    // The stub's own method returns nothing, so this one hands its default back.
    stub: generateStub({ ...global, language: 'gdscript' }).text.replace(
      /^(func give\(.*\)) -> void: pass$/m,
      '$1: return given',
    ),
  }));
  write('cases.json', JSON.stringify(rows));
  write('compare.gd', COMPARER);
  const lines = run('godot', '--headless', '--quit', '--script', 'compare.gd');
  const done = lines.find((line) => line.startsWith('DONE'));
  console.log(`GDScript: ${cases.length} stubs, ${done?.slice('DONE '.length)}`);
  return [...lines.filter((line) => line.startsWith('FAULT')), ...(done ? [] : ['Godot did not finish.'])];
}

/** Runs the compiler itself, with Godot's source generators, so that it needs no package feed. */
function checkCsharp(cases, generateStub) {
  const stubs = cases.map(({ global }) => generateStub({ ...global, language: 'csharp' }));
  for (const { name, text } of stubs) write(name, text);
  const [, version, sdks] = /^(\S+) \[(.+)\]/.exec(run('dotnet', '--list-sdks').findLast(Boolean));
  const pack = join(sdks, '../packs/Microsoft.NETCore.App.Ref');
  const framework = readdirSync(pack, { recursive: true }).filter((path) => /[/\\]ref[/\\].*\.dll$/.test(path));
  write('godot.globalconfig', `is_global = true\nbuild_property.GodotProjectDir = ${folder}`);
  const options = [
    '-nologo -target:library -define:GODOT;TOOLS -analyzerconfig:godot.globalconfig',
    `-reference:"${resolve(GODOT_SHARP_DIR, 'GodotSharp.dll')}"`,
    `-analyzer:"${resolve(GODOT_SHARP_DIR, 'Godot.SourceGenerators.dll')}"`,
    ...framework.map((path) => `-reference:"${join(pack, path)}"`),
    ...stubs.map(({ name }) => name),
  ];
  write('options.rsp', options.join('\n'));
  const lines = run('dotnet', join(sdks, version, 'Roslyn/bincore/csc.dll'), '@options.rsp');
  console.log(`C#: ${cases.length} stubs`);
  const labels = new Map(cases.map(({ global, label }) => [global.autoloadName, label]));
  const faults = lines.filter((line) => /\b(?:error|warning) \w+:/.test(line));
  return faults.map((line) => `${labels.get(/Stub\d+/.exec(line)?.[0])}: ${/(?:error|warning) .*/.exec(line)}`);
}

try {
  const outfile = join(folder, 'cases.cjs');
  buildSync({ entryPoints: ['__tests__/support/stub-cases.ts'], bundle: true, platform: 'node', outfile });
  const { acceptedCases, generateStub } = createRequire(import.meta.url)(outfile);
  const cases = acceptedCases();
  const faults = [checkGdscript, ...(GODOT_SHARP_DIR ? [checkCsharp] : [])].flatMap((check) =>
    check(cases, generateStub),
  );
  console.log(faults.join('\n') || 'No faults.');
  process.exitCode = faults.length > 0 ? 1 : 0;
} finally {
  rmSync(folder, { recursive: true });
}
