import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Navigator } from '@/app/Navigator';
import { saveNow } from '@/store/autosave-store';
import * as fixActions from '@/store/fix-actions';
import { importAndOpen, installServices } from './support/services';
import { textIn } from './support/workspace';

jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);
jest.mock('@/store/fix-actions', () => {
  const actual = jest.requireActual('@/store/fix-actions');
  return { ...actual, fixesForAllLike: jest.fn(actual.fixesForAllLike) };
});

const SLIPPED = '~ start\nMira: Bye.\n=>END';

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

beforeEach(async () => {
  await installServices();
  await importAndOpen({ 'inn.dialogue': SLIPPED, 'road.dialogue': SLIPPED });
  jest.useFakeTimers();
  render(<Navigator />);
  await press(/^inn, 2 files/);
  await press('All problems, 2 warnings');
});

afterEach(async () => {
  await act(saveNow);
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('what Fix all did is shown and read aloud, beside its Undo', async () => {
  const news = 'Fixed 2 problems, 2 files changed: Add the space';
  await press('Fix all like this');
  expect(await screen.findByText(news)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(news, expect.anything());
  await press('Undo');
  expect(['inn', 'road'].map(textIn)).toEqual([SLIPPED, SLIPPED]);
});

test('leaving while Fix all gathers its fixes changes nothing', async () => {
  let finish;
  const gather = fixActions.fixesForAllLike.getMockImplementation();
  fixActions.fixesForAllLike.mockImplementationOnce(
    (problem) => new Promise((done) => (finish = () => done(gather(problem)))),
  );
  await press('Fix all like this');
  expect(screen.getByText('Fixing all…')).toBeOnTheScreen();
  await press('Back');
  await act(async () => (finish(), jest.advanceTimersByTimeAsync(1000)));
  expect(['inn', 'road'].map(textIn)).toEqual([SLIPPED, SLIPPED]);
});
