import { snapshotChecks } from '../support/check-snapshot';
import { TYPED_GAME } from '../support/typed-game';

const v4 = { game: TYPED_GAME };
const v3 = { game: TYPED_GAME, version: 3 };
const asked = (condition) => `if ${condition}\n\tYes.`;

snapshotChecks(
  ['code'],
  [
    ['uncalled-method', asked('items.size > 3'), v4],
    ['called-value', 'do door_opened()\nset gold = gold()', v4],
    ['argument-count', 'do serve()\nset gold = roll_dice(1, 6)\ndo paid.emit()', v4],
    ['sealed-value', 'set gold = cell.x', v4],
    ['newer-member', asked('items.Count > 1'), v3],

    ['unlike-comparison', `${asked('gold == "7"')}\n${asked('items > 0')}\n${asked('mood == "calm"')}`, v4],
    ['unlike-comparison', 'match title\n\twhen 7\n\t\tYes.', v4],
    ['unlike-arithmetic', 'set title = "Day " + gold\nset items += "key"\nset luck = luck % 2', v4],
    ['unlike-element', `do words.append(7)\n${asked('gold in ["1", "2"]')}`, v4],
    ['unlike-assignment', 'set met = "false"\nset gold = "low"\nset mood = Rank.HIGH', v4],
    ['unlike-argument', 'do serve(gold)', v4],
    ['endless-wait', 'do wait("2")'],
    ['lost-fraction', 'set gold += 0.5', v4],
    ['untyped-collection', 'set words = ["key"]', v4],
    ['unsupported-parameter', 'do greet_all([hero])', v4],
    ['read-only', 'set MAX_GOLD = 5', v4],
    ['unsettable-part', 'set spot.x = 5', v4],
    ['bare-node-property', 'set process_priority = 1', v4],
    ['division-by-zero', 'set gold = gold / 0', v4],
    ['wrong-format', 'set title = "%s has %d" % [title]', v4],
    ['no-value', asked('rest()'), v4],
    ['collection-condition', asked('items'), v4],
    ['awaited-signal', asked('door_opened'), v4],
    ['not-indexable', 'set title = title[0]\nset gold = hero["hp"]', v4],
    ['wrong-index', 'set title = items["0"]', v4],
    ['negative-index', 'set title = items[-1]\nset title = items[-2]', v4],

    ['not-before-comparison', asked('not gold > 5')],
    ['or-before-and', asked('met or rich and brave')],
    ['chained-comparison', asked('1 < gold < 9')],
    ['leading-sign', 'set debt = -gold\nset gold =+ 1'],
    ['bare-alternative', `${asked('title == "sir" or "madam"')}\nmatch gold\n\twhen 1 or 2\n\t\tYes.`, v4],
    ['useless-guard', `${asked('flags.has("key") and flags["key"] > 1')}\ndo met and rest()`, v3],
    ['useless-guard', 'set met = hero != null and hero.is_alive()', v4],
    ['skipped-call', 'do rest() and serve("soup")', v4],

    ['idle-mutation', 'set gold == 5\nset gold + 1\ndo hud.show'],
    ['dropped-result', 'do title.to_upper()', v4],
    ['text-condition', asked('"met"')],
    ['glued-operator', asked('not(met)')],
    ['ignored-index', 'set title = flags.keys()[0]'],
    ['chained-index', asked('rooms["inn"]["beds"] > 1')],
    ['unjoined-text', 'set title = str("Day ", day)'],
    ['unquoted-key', 'set flags = {met: true}'],
    ['logic-in-dictionary', 'set flags = {"a": 1, "b": met or rich}'],
    ['stray-value', asked('met, rich')],
    ['missing-value', 'set gold ='],
    ['assigning-condition', asked('(gold = 5)')],
    ['named-argument', 'do serve(dish = "soup")', v4],
    ['unassignable', 'set rooms.get("inn")[0] = 1\nset gold + day = 1'],
  ],
);
