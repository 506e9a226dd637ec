import { applyEdits } from '@/lib/text/edits';
import { signature, withDeclared } from './support/declarations';
import { lanternGame } from './support/lantern-game';
import { brief, GLOBALS, lint, SHORTCUTS } from './support/lint';

const declares = (text, options) => lint(text, options)[0].fixes.filter(({ kind }) => kind === 'declare');

describe('Declare', () => {
  const CASES = [
    ['do take_gold(5, "why")', 'Scene: method take_gold(int, String) void'],
    ['if is_night()\n\tA.', 'Scene: method is_night() bool'],
    ['if Quests.mood > 0.5\n\tA.', 'Quests: property mood float'],
    ['using Quests\nset met = true', 'Quests: property met bool'],
    ['using Quests\ndo gordon.stop()', 'Scene: property gordon Variant'],
    ['do Quests.fade_finished', 'Quests: signal fade_finished()'],
    ['set seen["inn"] = 1', 'Scene: property seen Dictionary'],
    ['do Audio.rang.emit("bell")', 'Audio: signal rang(String)'],
    ['{{Audio.name}}', 'Audio'],
    ['using Audio', 'Audio'],
    ['do shake(2)\ndo shake(0.5, "hard")', 'Scene: method shake(float, String = "") void'],
    ['if visits\n\tA.\nif visits > 2\n\tB.', 'Scene: property visits Variant'],
    ['if Quests.main\n\t{{Quests.main.title}}', 'Quests: property main Variant'],
    ['do roll()\nset GameState.gold = roll()', 'Scene: method roll() int'],
  ];

  test.each(CASES)('guesses from %j', (text, expected) => {
    expect(signature(declares(text, { globals: GLOBALS })[0].declarations[0])).toBe(expected);
  });

  test.each(CASES)('leaves no problem behind in %j, whichever home is chosen', (text) => {
    for (const globals of [GLOBALS, SHORTCUTS])
      for (const { declarations, edits } of declares(text, { globals }))
        expect(brief(lint(applyEdits(text, edits), { globals: withDeclared(globals, declarations) }))).toEqual([]);
  });

  test('puts a bare value on a shortcut, which outlasts the scene', () => {
    expect(declares('set silver = 1', { globals: SHORTCUTS })[0].title).toBe('Declare GameState.silver');
  });

  test('adds to an autoload that was read', () => {
    const [game, text] = [lanternGame(), 'set GameState.silver = 1'];
    const globals = withDeclared([], declares(text, { game })[0].declarations);
    expect(lint(`${text}\nset GameState.gold = 1`, { game, globals })).toEqual([]);
  });

  test.each(['do emit("rang")', 'do randi()', 'do GameState.func()'])('is not offered for %j', (text) => {
    expect(declares(text, { globals: GLOBALS })).toEqual([]);
  });
});
