/** Fakes the clock until the end of the test. Network I/O keeps working. */
export function enableFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}
