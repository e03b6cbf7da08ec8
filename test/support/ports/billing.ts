import { createDevBilling } from '@/dev/stand-ins/billing';

function createMemoryValue(_name, initialValue) {
  let value = initialValue;
  return { get: () => value, set: (nextValue) => void (value = nextValue) };
}

/** The sandbox store with its state in memory. `await phone.pack.buy()` grants the pack. */
export function createTestBilling() {
  return createDevBilling(createMemoryValue);
}
