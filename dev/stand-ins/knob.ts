/** A choice made in the developer panel, which outlives a reload. */
export interface Knob<Value> {
  get(): Value;
  set(value: Value): void;
}

export function createKnob<Value>(name: string, initial: Value): Knob<Value> {
  const key = `dev.${name}`;
  return {
    get: () => (JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null) ?? initial,
    set: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
