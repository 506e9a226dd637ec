import { Names, readGame } from '@/lib/game';
import { parseParams } from '@/lib/game-state/signature';
import { typesOf, unknownTypes, withTypeRenamed } from '@/lib/game-state/unknown-types';

const game = readGame([
  { path: 'project.godot', text: 'config_version=5' },
  { path: 'lantern.gd', text: 'class_name Lantern\nextends Node\nenum Fuel { OIL, WAX }' },
]);
const names = new Names([], game);

test.each([
  ['itn', 'int'],
  ['str', 'String'],
  ['dict', 'Dictionary'],
  ['vec2', 'Vector2'],
  ['flaot', 'float'],
  ['Strign', 'String'],
  ['boll', 'bool'],
  ['Colour', 'Color'],
  ['Sprit2D', 'Sprite2D'],
  ['Lantren', 'Lantern'],
  ['Quest', undefined],
])('%s is unknown, and nearest to %s', (name, nearest) => {
  expect(unknownTypes([name], names)).toEqual([{ name, nearest }]);
});

test("Godot's types, however they are spelt, and the game's own are known", () => {
  const known = ['void', 'Variant', 'string', 'double', 'Node2D', 'Node.ProcessMode', 'Lantern', 'Lantern.Fuel'];
  expect(unknownTypes(known, names)).toEqual([]);
  expect(unknownTypes(known, undefined).map(({ name }) => name)).toEqual(['Lantern', 'Lantern.Fuel']);
});

test('a type is found and mended inside a collection and among the parameters', () => {
  const params = parseParams('by: Dictionary[str, itn], plain');
  expect(typesOf({ type: 'itn', params })).toEqual(['itn', 'Dictionary', 'str']);
  expect(withTypeRenamed('Dictionary[str, string]', 'str', 'String')).toBe('Dictionary[String, string]');
});
