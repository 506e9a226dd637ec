import { emptyGame } from '@/lib/game';
import { entrancesOf } from '@/lib/play';
import { analysisOf } from './support/play';

const script = analysisOf('Above.\n~ first\n~ second\n~ third').project.script('main');

function entrancesWhenStartedAt(...cues) {
  const starts = cues.map((cue) => ({ path: 'main.dialogue', cue, from: 'inn.gd' }));
  const game = { ...emptyGame(), usage: { starts } };
  return entrancesOf(script, game).map(({ cue, startedBy }) => [cue, startedBy].filter(Boolean).join(' by '));
}

test('the cues that the game starts come first, and one that the file lacks is left out', () => {
  expect(entrancesWhenStartedAt('third', 'gone')).toEqual(['third by inn.gd', '', 'first', 'second']);
});

test('a start with no cue is one at the first cue', () => {
  expect(entrancesWhenStartedAt('')).toEqual(['first by inn.gd', '', 'second', 'third']);
});

test('with no game, they keep the order of the file', () => {
  expect(entrancesOf(script, undefined).map(({ cue }) => cue)).toEqual([null, 'first', 'second', 'third']);
});
