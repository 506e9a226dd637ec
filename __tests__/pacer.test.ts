import { createPacer } from '@/lib/pacer';

afterEach(() => jest.useRealTimers());

test('loops that run side by side share one pause, and then a fresh slice', async () => {
  jest.useFakeTimers();
  const pace = createPacer();
  jest.advanceTimersByTime(100);
  const paused = Promise.all([pace(), pace(), pace()]);
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await paused;
  await pace();
  expect(jest.getTimerCount()).toBe(0);
});
