expect.extend({
  /** Passes when a visible text or an accessible name equals a string or matches a pattern. */
  toShow(app, expected) {
    const strings = [...new Set([...app.readLabels(), ...app.readTexts()])];
    const pass = strings.some((text) =>
      typeof expected === 'string' ? text === expected : expected.test(text),
    );
    const expectation = `Expected the screen ${pass ? 'not ' : ''}to show ${expected}.`;
    return { pass, message: () => `${expectation} It has:\n${strings.join(' | ')}` };
  },
});
