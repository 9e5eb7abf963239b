import {Connection} from '../../../src/services/firebase/connection';

test('a probe left hanging by a dead link neither delays nor undoes the recovery', async () => {
  jest.useFakeTimers();
  let dead = true;
  const connection = new Connection(
    () => new Promise(resolve => setTimeout(resolve, dead ? 6000 : 100, !dead)),
  );
  const seen = [];
  connection.online.subscribe(online => seen.push(online));
  const stop = connection.start({onChange: () => () => undefined});

  await jest.advanceTimersByTimeAsync(11_000);
  expect(seen).toEqual([false]);
  dead = false;
  await jest.advanceTimersByTimeAsync(2100);
  expect(seen).toEqual([false, true]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(seen).toEqual([false, true]);
  stop();
});

test('a hint of signal starts the sending, and only an answer lifts the Offline bar', async () => {
  jest.useFakeTimers();
  let hint;
  const connection = new Connection(() => new Promise(resolve => setTimeout(resolve, 400, false)));
  const stop = connection.start({onChange: listener => (hint = listener) && (() => undefined)});
  const state = () => [connection.worthTrying.get(), connection.online.get()];
  await jest.advanceTimersByTimeAsync(500);

  hint();
  expect(state()).toEqual([true, false]);
  await jest.advanceTimersByTimeAsync(500);
  expect(state()).toEqual([false, false]);
  stop();
});
