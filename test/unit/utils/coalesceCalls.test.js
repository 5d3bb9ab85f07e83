import { coalesceCalls } from '../../../src/utils/coalesceCalls';

it('shares one further run among the calls made during a run', async () => {
  let runCount = 0;
  let laterCalls;
  const runTask = coalesceCalls(async () => {
    runCount += 1;
    laterCalls ??= [runTask(), runTask(), runTask()];
    return runCount;
  });

  await runTask();

  expect(await Promise.all(laterCalls)).toEqual([2, 2, 2]);
});

it('runs again after a failure', async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error('First run'))
    .mockResolvedValue('second run');
  const runTask = coalesceCalls(task);

  await expect(runTask()).rejects.toThrow('First run');

  await expect(runTask()).resolves.toBe('second run');
});
