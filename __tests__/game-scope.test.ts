import { Names } from '@/lib/game';
import { scene, SHOW, smallGame } from './support/small-game';

const A = 'load("res://a.dialogue")';
const CONTEXT = 'addons/dialogue_manager/nodes/context/dialogue_state_context.gd';

const TOWN = {
  'a.dialogue': '',
  'mate.gd': 'extends Node2D\nfunc wave():\n\tpass',
  'dock.gd': 'extends Node\nvar tide',
  'mine.gd': 'extends Node\nvar anim\nvar ore',
  'mine.tscn': scene({ '.': 'Node\nscript = <mine.gd>' }),
  'dock.tscn': scene({
    '.': 'Node\nscript = <dock.gd>',
    Npc: 'Sprite2D\nscript = <npc.gd>',
    'Npc/Anim': 'AnimationPlayer',
    Mate: 'Node2D\nscript = <mate.gd>',
  }),
};

function townWith(body, others = {}) {
  const npc = `extends Node2D\n@onready var anim = $Anim\n@onready var mate = $"../Mate"\nvar mood\nfunc talk(who):\n\t${body}`;
  return new Names([], smallGame({ ...TOWN, 'npc.gd': npc, ...others }));
}

const scopeOf = (names) => names.scope([], ['a.dialogue']);
const reached = (names) => ['mood', 'tide', 'ore', 'pal'].filter((name) => scopeOf(names).find(name).member).join(' ');

describe('bare names', () => {
  const ALL = 'mood tide ore';

  test.each([
    [`${SHOW}(${A})`, 'tide'],
    [`${SHOW}(${A}, "", [self])`, 'mood tide'],
    [`${SHOW}(${A}, "", [{ pal = mate }])`, 'tide pal'],
    [`var all = [{}]\n\tall.append(self)\n\t${SHOW}(${A}, "", all + [{ "pal": 1 }])`, 'mood tide pal'],
    [`${SHOW}(${A}, "", [who])`, ALL],
    [`${SHOW}(${A}, "", [{ who.name: 1 }])`, ALL],
    [`${SHOW}(${A})\n\t${SHOW}(load(who.path), "", who.states)`, ALL],
    [`DialogueManager.get_current_scene = func(): return self\n\t${SHOW}(${A})`, ALL],
    [`${SHOW}(load("res://a%s.dialogue" % who))`, ALL],
    ['pass', ALL],
  ])('after %j reach %j', (body, expected) => expect(reached(townWith(body))).toBe(expected));

  test.each([
    ['is lost on its way', { 'b.gd': `func f():\n\tqueue.push(${A})` }, ALL],
    ['is started by dialogue', { 'b.dialogue': `do play(${A})` }, ALL],
    ['is started by an autoload, in any scene', { 'Talk.gd': `func f():\n\t${SHOW}(${A})` }, 'tide ore'],
    ['is in a scene that a script spawns', { 'b.gd': 'var dock = preload("res://dock.tscn")' }, 'tide ore'],
    [
      'is in a scene that the game changes to',
      { 'b.gd': 'func f():\n\tt.change_scene_to_file("res://dock.tscn")' },
      'tide',
    ],
    [
      'has a balloon that asks for every line in one place',
      {
        'b.gd':
          'var file\nfunc start(a, b):\n\tfile = a\n\tnext(b)\nfunc next(next_id):\n\tfile.get_next_dialogue_line(next_id, [{ pal = 1 }])',
      },
      'tide pal',
    ],
    [
      'has a balloon that adds names',
      { 'b.gd': 'func start(a, b, more):\n\ta.get_next_dialogue_line(b, [{ pal = 1 }] + more)' },
      'tide pal',
    ],
  ])('of a file that also %s', (_, others, expected) =>
    expect(reached(townWith(`${SHOW}(${A})`, others))).toBe(expected),
  );

  test('say why they are out of reach', () => {
    const scope = scopeOf(townWith(`${SHOW}(${A})`));
    expect(['mood', 'ore', 'nope'].map((name) => scope.outOfReach(name))).toEqual([
      { script: 'npc.gd', isStarter: true },
      { script: 'mine.gd', isStarter: false },
      undefined,
    ]);
    expect(scope.list().map(({ name }) => name)).toEqual(expect.not.arrayContaining(['mood']));
  });

  test('of an imported file are those of the files that import it', () => {
    const names = townWith(`${SHOW}(${A})`);
    expect(names.scope([], ['imported.dialogue', 'a.dialogue'])).toBe(scopeOf(names));
  });
});

describe('types', () => {
  const typeOf = (names, name) => scopeOf(names).find(name).member.type;

  test('a held node, a passed key and an alias have the type that the scene shows', () => {
    const context = scene({
      '.': 'Timer',
      Context: `Node\nscript = <${CONTEXT}>\nalias = "clock"\ntarget = NodePath("..")`,
    });
    const names = townWith(`${SHOW}(${A}, "", [self, { pal = mate }])`, { 'clock.tscn': context });
    const types = ['anim', 'mate', 'pal', 'clock', 'mood'].map((name) => typeOf(names, name).name);
    expect(types).toEqual(['AnimationPlayer', 'mate.gd', 'mate.gd', 'Timer', 'Variant']);
    expect(typeOf(names, 'anim').member('ANIMATION_CALLBACK_MODE_PROCESS_IDLE')).toMatchObject({ kind: 'constant' });
  });

  test('a variable that is given something else later has none', () => {
    expect(typeOf(townWith(`${SHOW}(${A}, "", [self])\n\tanim = who`), 'anim').name).toBe('Variant');
  });

  test('beside an untyped namesake, its members are still the first guesses', () => {
    const type = typeOf(townWith('pass'), 'anim');
    expect([type.name, type.isOpen(true), type.members()]).toEqual(['Variant', true, []]);
    expect(type.members(true).map(({ name }) => name)).toContain('play');
  });

  test('a name stands nowhere unless the game or the engine has it', () => {
    const names = townWith('who.from_a_body', { 'x/A.cs': 'class A : Node { }' });
    const all = [
      'wave',
      'from_a_body',
      'Mate',
      'get_volume_db',
      'QueueFree',
      'loop_begin',
      'LOOP_PINGPONG',
      'Count',
      'paly',
      'wav',
    ];
    expect(all.filter((name) => names.standsNowhere(name))).toEqual(['paly', 'wav']);
    expect(names.membersLike('wav')[0].name).toBe('wave');
    expect(new Names([], { ...names.game, usage: undefined }).standsNowhere('paly')).toBe(false);
  });
});

test('a chain of 8,000 classes is read, and its far members go unchecked', () => {
  const chain = Array.from({ length: 8000 }, (_, at) => [
    `x/c${at}.gd`,
    `class_name C${at}\nextends C${at + 1}\nvar v${at}`,
  ]);
  const names = new Names(
    [],
    smallGame({ ...Object.fromEntries(chain), 'x/end.gd': 'class_name C8000\nextends Node' }),
  );
  expect([names.type('C0').member('v5').name, names.type('C0').isOpen()]).toEqual(['v5', true]);
  expect(names.scope([]).find('v7999').source).toBe('scene');
});
