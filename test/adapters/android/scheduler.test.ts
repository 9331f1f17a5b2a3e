import { createFakeBinding, silenceLoggedFailures, throwError } from './fakeBindings';
import { createAndroidClock } from '../../../src/adapters/android/clock';
import { createAndroidScheduler } from '../../../src/adapters/android/scheduler';

function setUpScheduler() {
  const timer = { elapsedMs: 1000, deadlineMs: null };
  const binding = createFakeBinding({
    getBootCount: () => 3,
    getElapsedMs: () => timer.elapsedMs,
    setDeadline: (deadlineMs) => {
      timer.deadlineMs = deadlineMs;
    },
  });
  function reportDeadline() {
    timer.deadlineMs = null;
    binding.sendEvent('onDeadline');
  }
  function advanceTime(durationMs) {
    timer.elapsedMs += durationMs;
    if (timer.deadlineMs !== null && timer.deadlineMs <= timer.elapsedMs) {
      reportDeadline();
    }
  }
  const scheduler = createAndroidScheduler(binding, createAndroidClock(binding));
  return { scheduler, timer, advanceTime, reportDeadline, task: jest.fn() };
}

silenceLoggedFailures();

it('gives the native timer the earliest deadline', () => {
  const { scheduler, timer, task } = setUpScheduler();

  [900, 200, 500].forEach((delayMs) => scheduler.scheduleTask(delayMs, task));

  expect(timer.deadlineMs).toBe(1200);
});

it('rounds a fractional deadline up', () => {
  const { scheduler, timer, task } = setUpScheduler();

  scheduler.scheduleTask(0.4, task);

  expect(timer.deadlineMs).toBe(1001);
});

it('sets the next deadline after a task has run', () => {
  const { scheduler, timer, advanceTime, task } = setUpScheduler();
  scheduler.scheduleTask(200, task);
  scheduler.scheduleTask(500, task);

  advanceTime(200);

  expect(timer.deadlineMs).toBe(1500);
});

it('runs the tasks that became due during deep sleep in deadline order', () => {
  const { scheduler, advanceTime } = setUpScheduler();
  const delaysMs = [];
  [900, 200].forEach((delayMs) => scheduler.scheduleTask(delayMs, () => delaysMs.push(delayMs)));

  advanceTime(3_600_000);

  expect(delaysMs).toEqual([200, 900]);
});

it('clears the native deadline when the last task is cancelled', () => {
  const { scheduler, timer, task } = setUpScheduler();
  const cancelTask = scheduler.scheduleTask(200, task);

  cancelTask();

  expect(timer.deadlineMs).toBeNull();
});

it('skips a due task that an earlier task cancels', () => {
  const { scheduler, advanceTime, task } = setUpScheduler();
  const cancelTask = scheduler.scheduleTask(200, task);
  scheduler.scheduleTask(100, cancelTask);

  advanceTime(200);

  expect(task).not.toHaveBeenCalled();
});

it('sets the deadline again after an early native event', () => {
  const { scheduler, timer, reportDeadline, task } = setUpScheduler();
  scheduler.scheduleTask(200, task);

  reportDeadline();

  expect(timer.deadlineMs).toBe(1200);
});

it('runs the task after one that throws', () => {
  const { scheduler, advanceTime, task } = setUpScheduler();
  scheduler.scheduleTask(100, throwError);
  scheduler.scheduleTask(100, task);

  advanceTime(100);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs a task that another task schedules without a delay', () => {
  const { scheduler, advanceTime, task } = setUpScheduler();
  scheduler.scheduleTask(100, () => scheduler.scheduleTask(0, task));

  advanceTime(100);
  advanceTime(0);

  expect(task).toHaveBeenCalledTimes(1);
});
