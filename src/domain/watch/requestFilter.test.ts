import { createRequestFilter } from './requestFilter';

const trigger = { command: 'trigger', id: 'A', sentAtMs: 10_000 } as const;

describe('createRequestFilter', () => {
  it('accepts a trigger that is 3 seconds old', () => {
    expect(createRequestFilter()(trigger, 13_000)).toBe(true);
  });

  it('ignores a trigger that is older than 3 seconds', () => {
    expect(createRequestFilter()(trigger, 13_001)).toBe(false);
  });

  it('accepts a trigger from a watch whose clock is ahead', () => {
    expect(createRequestFilter()(trigger, 9000)).toBe(true);
  });

  it('ignores a trigger that is delivered twice', () => {
    const shouldHandle = createRequestFilter();
    shouldHandle(trigger, 10_000);
    expect(shouldHandle(trigger, 10_001)).toBe(false);
  });

  it('accepts a late stop', () => {
    expect(createRequestFilter()({ ...trigger, command: 'stop' }, 20_000)).toBe(true);
  });
});
