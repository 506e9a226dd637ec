import { lanternGame } from './support/lantern-game';

test('finds autoloads by script, scene and uid, with their shortcuts', () => {
  expect(lanternGame().autoloads).toEqual([
    { name: 'GameState', scriptPath: 'autoload/game_state.gd', shortcut: false },
    { name: 'Weather', scriptPath: 'autoload/weather.gd', shortcut: true },
    { name: 'Sound', scriptPath: 'autoload/sound.gd', nodeClass: 'AudioStreamPlayer', shortcut: false },
    { name: 'Ledger', scriptPath: 'autoload/Ledger.cs', shortcut: false },
    { name: 'Saves', scriptPath: 'autoload/saves.gd', shortcut: false },
  ]);
});
