expect.extend({
  toBeNear(received, expected, tolerance) {
    return {
      pass: typeof received === 'number' && Math.abs(received - expected) <= tolerance,
      message: () =>
        `Expected ${this.isNot ? 'not ' : ''}${expected} ±${tolerance}, received ${received}`,
    };
  },
});
