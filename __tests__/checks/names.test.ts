import { snapshotChecks } from '../support/check-snapshot';
import { lanternGame } from '../support/lantern-game';
import { GLOBALS } from '../support/lint';

const form = { globals: GLOBALS };
const game = { game: lanternGame() };

snapshotChecks(
  ['names'],
  [
    ['unknown-name', 'do take_gold()', form],
    ['unknown-name', 'do gordon.stop()', form],
    ['unknown-name', 'do Audio.play("bell")', form],
    ['unknown-name', 'if glod > 5\n\tRich.', form],
    ['unknown-name', 'using GameState\ndo give(lamp)', form],
    ['unknown-name', 'set GameState.has_key = True', form],
    ['unknown-name', 'do print("here")\nset GameState.gold = randi()', form],
    ['unknown-name', 'do emit("door_opened")', form],
    ['unknown-name', 'do emit("lamp_lit", 9)', game],
    ['unknown-name', 'do open_gaet()\ndo Leger.Pay(2)\n{{vistor}}', game],
    ['unknown-name', 'set GameState.mood = AFRAID', game],
    ['unknown-name', 'do keeper.create_tween().set_trans(Tween.TRANS_SINE)', game],
    ['unknown-member', 'set GameState.glod = 5', form],
    ['unknown-member', 'if GameState.stage > 1\n\tLater.', form],
    ['unknown-member', 'do Ledger.pay(2)\ndo Sound.ring_bel()', game],
    ['unknown-member', 'do GameState.lantern.refil()\nset GameState.mood = GameState.Mood.CLAM', game],
    ['unknown-member', 'if GameState.items.contains("oil")\n\tYes.', game],
    ['unknown-member', 'do Actor.walk_to("Gate")', game],
    ['missing-using', '~ start\nif gold > 5\n\tset gold -= 5', form],
    [
      'missing-using',
      'import "res://b.dialogue" as bb\n\n~ start\nset gold = stage',
      { ...form, others: { 'b.dialogue': '~ b' } },
    ],
    ['missing-using', 'do give("oil")', game],
    ['unknown-using', 'using Gamestate\nset gold = 1', form],
    ['unknown-using', 'using Nope', game],
  ],
);
