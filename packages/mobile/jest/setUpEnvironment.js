const { configure } = require('@testing-library/react-native');

// React Native has a global WebSocket, and Node 20 has none.
globalThis.WebSocket = require('ws');

// The timers of RTK Query and redux-persist outlast a test, and must not keep the process alive.
for (const name of ['setTimeout', 'setInterval']) {
  const setNodeTimer = globalThis[name];
  globalThis[name] = (...parameters) => setNodeTimer(...parameters).unref();
}

// Those timers can request a frame after Jest's teardown, when the preset's `jest.now()` throws.
globalThis.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()), 0);

// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The test renderer has no native views, which each bottom sheet reports.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};

configure({ asyncUtilTimeout: 15_000 });

afterEach(() => jest.useRealTimers());

// The server's responses and events arrive at any time, so React renders them
// as it does on a phone, and not only inside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
