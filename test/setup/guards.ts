import { format } from 'node:util';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

// Violations are collected, because the code under test can catch an error thrown at the call.
const violations = [];

for (const name of NETWORK_GLOBALS) {
  Object.defineProperty(globalThis, name, {
    configurable: true,
    writable: true,
    value: function rejectNetworkCall() {
      violations.push(`Unexpected network call: ${name}`);
      throw new Error(`Network is unavailable in tests: ${name}`);
    },
  });
}

for (const method of ['error', 'warn']) {
  console[method] = (...args) =>
    violations.push(`Unexpected console.${method}: ${format(...args)}`);
}

afterEach(() => {
  const messages = violations.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
