import { createBatcher } from '@dinkbook/server/src/db/createBatcher';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

describe('createBatcher', () => {
  let batches, submit;

  beforeEach(() => {
    vi.useFakeTimers();
    batches = [];
    submit = createBatcher(async (inputs) => {
      batches.push(inputs);
      if (inputs.includes('blocking')) await new Promise(() => {});
      if (inputs.includes('failing')) throw new Error('failed');
      return inputs.map((input) => input.toUpperCase());
    });
  });
  afterEach(() => vi.useRealTimers());

  it('runs the first input at once, and those that arrive meanwhile together', async () => {
    expect(await Promise.all(['a', 'b', 'c'].map(submit))).toEqual(['A', 'B', 'C']);
    expect(batches).toEqual([['a'], ['b', 'c']]);
  });

  it('rejects only the input that fails its batch', async () => {
    const results = await Promise.allSettled(['a', 'failing', 'c'].map(submit));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('waits no more than 50 ms for a blocked batch', async () => {
    submit('blocking');
    const output = submit('b');
    vi.advanceTimersByTime(50);
    expect(await output).toBe('B');
  });

  it('puts at most 16 inputs in a batch', async () => {
    await Promise.all(Array(20).fill('a').map(submit));
    expect(batches.map((inputs) => inputs.length)).toEqual([1, 16, 3]);
  });
});
