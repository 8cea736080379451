import fc from 'fast-check';
import { format } from 'node:util';

// A fixed seed makes every property test repeatable.
fc.configureGlobal({ seed: 20270111 });

// React and React Native report misuse through the console, so any such output fails the test.
let consoleMessages: string[] = [];
console.error = console.warn = (...args) => {
  consoleMessages.push(format(...args));
};

afterEach(() => {
  const unexpectedMessages = consoleMessages;
  consoleMessages = [];
  expect(unexpectedMessages).toEqual([]);
});
