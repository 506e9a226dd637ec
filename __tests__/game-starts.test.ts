import * as fc from 'fast-check';
import { dialoguePaths, missingAutoloads, predatesStarts, quotedWords, readGame, startsOf } from '@/lib/game';
import { Linter } from '@/lib/lint';
import { applyEdits } from '@/lib/text/edits';
import { afterFirstFix, lint } from './support/lint';
import { scene, SHOW, smallGame } from './support/small-game';

const [A, B] = ['a', 'b'].map((name) => `load("res://${name}.dialogue")`);
const ACTIONABLE = 'addons/dialogue_manager/nodes/actionable/dialogue_actionable_2d.gd';
const DOOR = `extends Node\n@export var talk: Resource\n@export var cue := "knock"\nfunc use():\n\t${SHOW}(talk, cue)`;
const HELPER = `extends Node\nfunc say(file, cue = ""):\n\t${SHOW}(file, cue)`;

const startsIn = (files) =>
  [...new Set(smallGame(files).usage.starts.map(({ path, cue }) => `${path.split('.')[0]}:${cue}`))].sort().join(' ');

const script = (body, head = '') => ({
  'npc.gd': `extends Node\n${head}\nfunc talk(day):\n\t${body.replaceAll('\n', '\n\t')}`,
});
const csharp = (members) => ({ 'x/Npc.cs': `public partial class Npc : Node {\n${members}\n}` });

describe('GDScript', () => {
  test.each([
    [`${SHOW}(${A}, "hi")`, 'a:hi'],
    [`${SHOW}(\n\t${A}, # the file\n\t&'~ hi'\n)`, 'a:hi'],
    [`${SHOW}(${A} as DialogueResource)`, 'a:'],
    [`${SHOW}_scene("res://balloon.tscn", preload("a.dialogue"), "hi")`, 'a:hi'],
    [`await ${A}.get_next_dialogue_line("hi")`, 'a:hi'],
    [`Engine.get_singleton("DialogueManager").get_next_dialogue_line(${A}, "hi")`, 'a:hi'],
    [`${SHOW}.call_deferred(${A}, "hi")`, 'a:hi'],
    [`timer.timeout.connect(func(): ${SHOW}(${A}, "hi"))`, 'a:hi'],
    [`${SHOW}(${A}, "hi" if day > 1 else "ho")`, 'a:hi a:ho'],
    [`var file = ${A}\n${SHOW}(file, "hi")\nfile = ${B}\n${SHOW}(file, "ho")`, 'a:hi b:ho'],
    [`if day:\n\tvar file = ${A}\n\t${SHOW}(file, "hi")\nelse:\n\tvar file = ${B}\n\t${SHOW}(file, "ho")`, 'a:hi b:ho'],
    [`var cue = "unused"\nmatch day:\n\t1: cue = "hi"\n\t_: cue = "ho"\n${SHOW}(${A}, cue)`, 'a:hi a:ho'],
    [`# ${SHOW}(${A}, "hi")\nprint("${SHOW}")`, ''],
    [`${SHOW}(${A}, "day_" + str(day))`, 'a:null'],
    [`${SHOW}(${A}, "day_%d" % day)`, 'a:null'],
    [`${SHOW}(${A}, day)`, 'a:null'],
    [`var file = ${A}\nif file.titles.has("hi"):\n\t${SHOW}(file, "hi")`, 'a:null'],
    [`${SHOW}(${A} if day else ${B}, "hi")`, 'a:null b:null'],
    [`Stranger.say(${A}, "hi")`, 'a:hi'],
  ])('%j starts %j', (body, expected) => expect(startsIn(script(body))).toBe(expected));

  test.each([
    [`const FILE = pre${A}\nconst CUE := "hi"`, `${SHOW}(FILE, CUE)`, 'a:hi'],
    [`var file\nfunc _ready():\n\tself.file = ${A}`, `${SHOW}(file, "hi")`, 'a:hi'],
    [`const CUES = { first = "hi", "last": "ho" }`, `${SHOW}(${A}, CUES.first)`, 'a:hi'],
    [`func cue():\n\tif x: return "hi"\n\treturn "ho"`, `${SHOW}(${A}, cue())`, 'a:hi a:ho'],
    [`func show_dialogue_balloon(cue, file):\n\t${SHOW}(file, cue)`, `show_dialogue_balloon("hi", ${A})`, 'a:hi'],
  ])('with %j, %j starts %j', (head, body, expected) => expect(startsIn(script(body, head))).toBe(expected));
});

describe('C#', () => {
  const [load, show] = ['GD.Load<Resource>("res://a.dialogue")', 'DialogueManager.ShowDialogueBalloon'];

  test.each([
    [`void Talk() { ${show}(${load}, "hi"); }`, 'a:hi'],
    [`void Talk() { var file = (Resource)${load}; ${show}(file, key: met ? "hi" : "ho"); }`, 'a:hi a:ho'],
    [`Resource File { get; set; } = ${load};\nvoid Talk() => ${show}(File);`, 'a:'],
    [`Resource _file;\npublic Npc() { _file = ${load}; }\nvoid Talk() { ${show}(_file, "hi"); }`, 'a:hi'],
    [`void Say(string cue = "hi") { ${show}(${load}, cue); }\nvoid Talk() { Say(); this.Say("ho"); }`, 'a:hi a:ho'],
    [`void Talk() { Done += () => { if (x) { ${show}(${load}, "hi"); } }; }`, 'a:hi'],
    [`void Talk() { ${show}(${load}, $"day_{Day}"); /* ${show}(${load}, "hi"); */ }`, 'a:null'],
  ])('%j starts %j', (members, expected) => expect(startsIn(csharp(members))).toBe(expected));
});

describe("the game's own helpers", () => {
  test.each([
    [`Talk.say(${A}, "hi")\nTalk.say(${B}, "ho")\nTalk.say(${B})`, 'a:hi b: b:ho'],
    [`Talk.call_deferred("say", ${A}, "hi")`, 'a:hi'],
    [`pressed.connect(get_node("/root/Talk").say.bind(${A}, "hi"))`, 'a:hi'],
    [`Bus.asked.connect(Talk.say)\nBus.asked.emit(${A}, "hi")\nBus.emit_signal("asked", ${B}, "ho")`, 'a:hi b:ho'],
  ])('%j starts %j', (body, expected) => expect(startsIn({ 'Talk.gd': HELPER, ...script(body) })).toBe(expected));

  test('a balloon keeps each file with its cue, though it stores both', () => {
    const balloon = `var file\nvar first\nfunc start(a, b):\n\tfile = a\n\tfirst = b\n\tgo()
func go():\n\tline = await file.get_next_dialogue_line(first)\n\tfile.get_next_dialogue_line(line.next_id)`;
    const body = `var balloon = Balloon.new()\nballoon.start(${A}, "hi")\nballoon.start(${B}, "ho")\n$Timer.start(1, 2)`;
    expect(startsIn({ 'x/balloon.gd': `class_name Balloon\n${balloon}`, ...script(body) })).toBe('a:hi b:ho');
  });

  test("a subclass's cue goes with its own file", () => {
    const base = `class_name Speaker\nvar file\nfunc say(cue):\n\t${SHOW}(file, cue)`;
    const child = (file, cue) => `extends Speaker\nfunc _ready():\n\tfile = ${file}\nfunc use():\n\tsay("${cue}")`;
    expect(startsIn({ 'base.gd': base, 'cat.gd': child(A, 'purr'), 'dog.gd': child(B, 'bark') })).toBe('a:purr b:bark');
  });
});

describe('scenes and resources', () => {
  const door = { 'door.gd': DOOR, 'door.tscn': scene({ '.': 'Node\nscript = <door.gd>' }) };
  const inn = (nodes) => ({ ...door, 'inn.tscn': scene({ '.': 'Node', ...nodes }) });

  test.each([
    ['the default cue', inn({ Door: '<door.tscn>\ntalk = <a.dialogue>' }), 'a:knock'],
    [
      "each instance's own",
      inn({ A: '<door.tscn>\ntalk = <a.dialogue>\ncue = "hi"', B: '<door.tscn>\ntalk = <b.dialogue>\ncue = "ho"' }),
      'a:hi b:ho',
    ],
    [
      'no default that several files share',
      inn({ A: '<door.tscn>\ntalk = <a.dialogue>', B: '<door.tscn>\ntalk = <b.dialogue>' }),
      'a:null b:null',
    ],
    [
      'a child of an instance',
      {
        ...inn({ Door: '<door.tscn>\ntalk = <a.dialogue>' }),
        'town.tscn': scene({ '.': 'Node', Inn: '<inn.tscn>', 'Inn/Door': '\ncue = "hi"' }),
      },
      'a:hi a:null',
    ],
    [
      "the addon's own node",
      inn({ Sign: `Area2D\nscript = <${ACTIONABLE}>\ndialogue_resource = <a.dialogue>\ndialogue_cue = "hi"` }),
      'a:hi',
    ],
    [
      "another node's properties",
      {
        ...script(`${SHOW}($Area.file, %Area.cue)`),
        'area.gd': 'var file\nvar cue',
        'npc.tscn': scene({
          '.': 'Node\nscript = <npc.gd>',
          Area: 'Node\nunique_name_in_owner = true\nscript = <area.gd>\nfile = <a.dialogue>\ncue = "hi"',
        }),
      },
      'a:hi',
    ],
    [
      'a .tres file',
      {
        ...script(`${SHOW}(load(quest.path), quest.cue)`, '@export var quest: Resource'),
        'quest.gd': 'extends Resource\n@export_file("*.dialogue") var path\n@export var cue: String',
        'q.tres': scene({ '.': '\nscript = <quest.gd>\npath = "uid://a1"\ncue = "hi"' }).replace(
          /\[node.*/,
          '[resource]',
        ),
        'a.dialogue.import': 'uid="uid://a1"',
        'npc.tscn': scene({ '.': 'Node\nscript = <npc.gd>\nquest = <q.tres>' }),
      },
      'a:hi',
    ],
  ])('%s', (_, files, expected) => expect(startsIn(files)).toBe(expected));

  test('scenes that instance each other come to an end', () => {
    const loop = (other) =>
      scene({ '.': 'Node\nscript = <door.gd>\ntalk = <a.dialogue>', A: `<${other}>`, B: `<${other}>` });
    expect(startsIn({ 'door.gd': DOOR, 'x.tscn': loop('y.tscn'), 'y.tscn': loop('x.tscn') })).toMatch(/^a:\w+$/);
  });
});

describe('a start that is only possible counts where the file has the cue', () => {
  const dialogue = { 'a.dialogue': '~ hi\n~ idle', 'b.dialogue': '~ ho' };

  test.each([
    [`${SHOW}(${A} if day else ${B}, "hi")`, 'a:hi b:null'],
    [`for cue in ["hi", "other"]:\n\t${SHOW}(${A}, cue)`, 'a:hi'],
    [`queue.push(${A})\nqueue.push_cue("hi")`, 'a:hi'],
    [`${SHOW}(${A}, "hi")\n$Anim.play("idle")`, 'a:hi'],
    [`var file = ${A}\n${SHOW}(file, "hi")\nDialogueManager.show_on_top(file, "idle")`, 'a:hi a:idle'],
    [`${SHOW}(await Loader.load_soon("res://" + "a.dialogue"), "hi")`, 'a:hi'],
    [`${SHOW}(load("res://%s.dialogue" % day), "hi")`, ''],
    [`${SHOW}(load("res://a%s.dialogue" % day), "hi")`, 'a:hi'],
  ])('%j starts %j', (body, expected) => expect(startsIn({ ...dialogue, ...script(body) })).toBe(expected));

  test('dialogue may choose the file', () => {
    const files = {
      'State.gd': 'var file = "res://a.dialogue"',
      ...script(`${SHOW}(load(State.file), "ho")`),
      ...dialogue,
      'c.dialogue': 'set State.file = "res://b.dialogue"',
    };
    expect(startsIn(files)).toBe('a:null b:ho');
  });
});

describe('a started cue that its file lacks', () => {
  const call = (cue) => `${SHOW}(load("res://Main.dialogue"), "${cue}")`;
  const game = smallGame(script(`${call('greet')}\n${call('great')}`));

  test('gets its name back, and the jumps follow', () => {
    const [problem] = lint('~ great\n=> greeet\n~ greeet\nMira: Hi.', { game });
    expect(problem).toMatchObject({ line: 3, code: 'unknown_jump', severity: 'warning', subject: 'greet' });
    expect(applyEdits('~ great\n=> greeet\n~ greeet', problem.fixes[0].edits)).toBe('~ great\n=> greet\n~ greet');
  });

  test('never takes the name of another started cue', () => {
    expect(afterFirstFix('~ great\n=> END', { game })).toBe('~ great\n=> END\n\n~ greet\n=> END\n');
  });

  test('is reported on the cue that was just renamed', () => {
    const files = [{ id: 'a', path: 'main.dialogue', content: '~ great\n~ other\n~ hello' }];
    const renamedCues = [{ fileId: 'a', from: 'greet', to: 'hello' }];
    const [{ line, fixes }] = new Linter().lint({ files, globals: [], game, addonVersion: 4, renamedCues });
    expect([line, fixes[0].title, fixes[0].isGuess]).toEqual([3, 'Rename "hello" to "greet"', undefined]);
  });

  test("is left to a slip in the cue's own line", () => {
    expect(lint('~ great\n=> END\n~greet\nMira: Hi.', { game }).map(({ line }) => line)).toEqual([3]);
  });

  test('is not looked for in a game that an earlier release stored', () => {
    const { usage, ...stored } = game;
    expect([predatesStarts(game), predatesStarts(stored)]).toEqual([false, true]);
    expect(startsOf(stored, 'main.dialogue')).toEqual([]);
    expect(lint('~ other', { game: stored })).toEqual([]);
  });
});

test('keeps single quoted words and the paths of dialogue', () => {
  const game = smallGame({
    ...script(`flags["gate_open"] = 'rope' + "two words" + "7"`),
    'a.tscn': scene({ '.': 'Node\nscript = <npc.gd>\nitem = &"ключ"' }),
    'a.dialogue': '',
  });
  expect([...quotedWords(game)]).toEqual(['Root', 'gate_open', 'rope', 'ключ']);
  expect([...dialoguePaths(game)]).toEqual(['a.dialogue']);
});

test("finds an autoload's script in any case or Unicode form, and names those still missing", () => {
  const paths = { Inn: 'Auto/INN.gd', Cafe: 'caf\u00e9.gd', Gone: 'gone.gd', Lost: 'lost.tscn' };
  const text = `[autoload]\n${Object.entries(paths)
    .map(([name, path]) => `${name}="*res://${path}"\n`)
    .join('')}`;
  const scripts = ['auto/inn.gd', 'cafe\u0301.gd'].map((path) => ({ path, text: 'extends Node' }));
  const game = readGame([{ path: 'project.godot', text }, ...scripts]);
  expect(missingAutoloads(game).map(({ name }) => name)).toEqual(['Gone', 'Lost']);
});

test('a merge may leave the list of autoloads in two parts', () => {
  const text =
    '[autoload]\nInn="*res://inn.gd"\n[input]\nup="w"\n[autoload]\nInn="*res://inn.gd"\nMill="*res://mill.gd"';
  expect(readGame([{ path: 'project.godot', text }]).autoloads.map(({ name }) => name)).toEqual(['Inn', 'Mill']);
});

test.each(['npc.gd', 'x/Npc.cs'])(
  'no jumble of code in %s stops the search, or hides a plain start before it',
  (path) => {
    const pieces = `( ) [ ] { } , . : ; = += => ? % $ + " if else for in var func return new self file cue talk get_node load "hi" \n\t`;
    const piece = fc.constantFrom(...pieces.split(' '), A, `${SHOW}(`, '('.repeat(200));
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 60 }), (jumble) => {
        const body = `${SHOW}(${B}, "ho");\nfile = ${jumble.join(' ')}\n${SHOW}(file, cue, [file])`;
        const isCSharp = path.endsWith('.cs');
        const starts = startsIn(
          isCSharp ? csharp(`void talk() { ${body.replace(/(?<= )[{}"](?=\s)/g, '')} }`) : script(body),
        );
        expect(starts).toContain('b:ho');
      }),
      { seed: 21, numRuns: 200 },
    );
  },
);
