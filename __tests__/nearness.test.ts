import { withoutPauses } from '@/lib/pausing';
import { isClearLead, isSurelySlip, nameCost, NameIndex, nearNames, ONE_SLIP } from '@/lib/text/nearness';

const namesOf = (near: { name: string }[]) => near.map(({ name }) => name);

describe('the cost of a name', () => {
  it.each([
    ['hasKey', 'has_key'],
    ['Tavern', 'tavern'],
    ['tavérn', 'tavern'],
    ['tavren', 'tavern'],
    ['tavvvern', 'tavern'],
    ['taverntavern', 'tavern'],
    ['Tavrn', 'tavern'],
    ['repuatiton', 'reputation'],
  ])('takes %s for one slip from %s', (typed, meant) => expect(nameCost(typed, meant)).toBeLessThanOrEqual(ONE_SLIP));

  it.each([
    ['get_gold', 'gold'],
    ['tav', 'tavern'],
    ['repatasion', 'reputation'],
  ])('takes %s only for something like %s', (typed, meant) => {
    expect(nameCost(typed, meant)).toBeGreaterThan(ONE_SLIP);
    expect(nameCost(typed, meant)).toBeLessThan(Infinity);
  });

  it.each([
    ['a', 'b'],
    ['gold', 'good_ending'],
    ['shop', 'tavern'],
    ['_', '__'],
  ])('keeps %s apart from %s', (typed, meant) => expect(nameCost(typed, meant)).toBe(Infinity));
});

describe('a sure slip', () => {
  it.each([
    ['Mria', 'Mira'],
    ['met_mria', 'met_mira'],
    ['reputaton', 'reputation'],
    ['Gamestate', 'GameState'],
    ['hapy', 'happy'],
  ])('is %s for %s', (typed, meant) => expect(isSurelySlip(typed, meant)).toBe(true));

  it.each([
    ['gold', 'gold'],
    ['Mina', 'Mira'],
    ['door_2', 'door_1'],
    ['plan_a', 'plan_s'],
    ['keys', 'key'],
    ['Daniela', 'Daniel'],
    ['set_gold', 'get_gold'],
    ['商人', '商店'],
  ])('is not %s for %s', (typed, meant) => expect(isSurelySlip(typed, meant)).toBe(false));
});

describe('near names', () => {
  const names = ['tavern', 'cavern', 'tavern_back', 'shop', 'Shop', 'reputation'];

  it('come nearest first, without the name itself or mere likenesses beside a slip', () => {
    expect(namesOf(nearNames('tavrn', names))).toEqual(['tavern']);
    expect(namesOf(nearNames('favern', names))).toEqual(['cavern', 'tavern']);
    expect(namesOf(nearNames('shop', names))).toEqual(['Shop']);
  });

  it('have a clear lead only when one slip explains the first and no other is as near', () => {
    expect(isClearLead(nearNames('tavrn', names))).toBe(true);
    expect(isClearLead(nearNames('favern', names))).toBe(false);
    expect(isClearLead(nearNames('reput', names))).toBe(false);
    expect(isClearLead([])).toBe(false);
  });

  it('are the same from an index, among thousands and in any order', () => {
    const many = [...names, ...Array.from({ length: 3000 }, (_, at) => `scene_${at}`)];
    const indexes = [new NameIndex(many), withoutPauses(NameIndex.of([...many].reverse()))];
    for (const typed of ['tavrn', 'favern', 'SHOP', 'shoppp', 'reput', 'scnee_1234', 'nothing'])
      for (const index of indexes) expect(index.near(typed)).toEqual(nearNames(typed, many));
    expect(indexes[0].slipsFor('reput')).toEqual([]);
  });
});
