import { createIosScheduler } from '../../../src/adapters/ios/scheduler';
import { FakeActivity } from '../../fakes/fakeActivity';
import { FakeClock } from '../../fakes/fakeClock';

jest.useFakeTimers();

const DELAY_MS = 30_000;

function scheduleTask() {
  const activity = new FakeActivity();
  const clock = new FakeClock();
  const task = jest.fn();
  const cancelTask = createIosScheduler(clock, activity).scheduleTask(DELAY_MS, task);
  return { activity, cancelTask, clock, task };
}

it('runs a task once after its delay', () => {
  const { activity, clock, task } = scheduleTask();

  clock.skipTime(DELAY_MS);
  jest.advanceTimersByTime(DELAY_MS);
  expect(task).toHaveBeenCalledTimes(1);

  activity.moveToBack();
  expect(task).toHaveBeenCalledTimes(1);
});

it('does not run a task early when the wall clock jumps forward', () => {
  const { task } = scheduleTask();

  jest.advanceTimersByTime(DELAY_MS);

  expect(task).not.toHaveBeenCalled();
});

it('runs an overdue task when the app returns', () => {
  const { activity, clock, task } = scheduleTask();
  activity.moveToBack();
  clock.skipTime(DELAY_MS);

  activity.bringToFront();

  expect(task).toHaveBeenCalledTimes(1);
});

it('does not run a cancelled task', () => {
  const { activity, cancelTask, clock, task } = scheduleTask();

  cancelTask();
  clock.skipTime(DELAY_MS);
  jest.advanceTimersByTime(DELAY_MS);
  activity.moveToBack();

  expect(task).not.toHaveBeenCalled();
});
