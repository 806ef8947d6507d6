import { range } from 'es-toolkit';
import { Batcher } from './batcher.js';

it('splits concurrent calls into batches of maxBatchSize', async () => {
  const batcher = new Batcher<number, number>(async (inputs) => inputs.map(() => inputs.length), {
    windowMs: 1,
    maxBatchSize: 2,
  });

  const batchSizes = await Promise.all(range(5).map((input) => batcher.run(input)));

  expect(batchSizes).toEqual([2, 2, 2, 2, 1]);
});

it('runs later calls after failed batches', async () => {
  const batcher = new Batcher<number, number>(async ([input]) => {
    if (input < 0) throw new Error('input is negative');
    return [input];
  });
  for (const input of range(-10, 0)) {
    await expect(batcher.run(input)).rejects.toThrow('input is negative');
  }

  expect(await batcher.run(7)).toBe(7);
});

it('refuses a call while 1,000 calls are pending', async () => {
  const batcher = new Batcher<number, number>(async (inputs) => [...inputs]);
  const pendingCalls = range(1000).map((input) => batcher.run(input));

  await expect(batcher.run(1000)).rejects.toMatchObject({ code: 'service_unavailable' });
  await Promise.all(pendingCalls);
});
