import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundJob } from './expo-background-job';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe('registerBackgroundJob', () => {
  it.each([
    ['Available', [['maintenance', { minimumInterval: 1440 }]]],
    ['Restricted', []],
  ])('with status %s registers %j', async (statusName, expectedCalls) => {
    getStatusAsync.mockResolvedValueOnce(BackgroundTaskStatus[statusName]);

    await registerBackgroundJob(jest.fn());

    expect(registerTaskAsync.mock.calls).toEqual(expectedCalls);
  });

  it('defines the task synchronously', () => {
    void registerBackgroundJob(jest.fn());

    expect(defineTask).toHaveBeenCalledWith('maintenance', expect.any(Function));
  });

  it.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('database is locked'))],
  ])('reports the result %s', async (resultName, runJob) => {
    await registerBackgroundJob(runJob);
    const [, runTask] = defineTask.mock.lastCall;

    expect(await runTask()).toBe(BackgroundTaskResult[resultName]);
  });
});
