import { systemClock } from '../../clock';
import { createOnlineState } from '../onlineState';
import { createBackgroundSender } from './backgroundSender';

jest.useFakeTimers();

function createSender({
  hasWork = true,
  hasNetwork = true,
  isOnline = true,
} = {}) {
  const calls = [];
  const connectivity = createOnlineState();
  connectivity.setOnline(isOnline);
  const runtime = {
    services: { clock: systemClock, connectivity },
    start: async () => {},
    hasSendableWork: () => hasWork,
    drainOutbox: jest.fn(async () => calls.push('drain')),
    reportError: jest.fn(),
  };
  const sender = createBackgroundSender(runtime, {
    async extendExecution() {
      calls.push('begin');
      return () => calls.push('end');
    },
    refreshConnectivity: async () => hasNetwork,
    scheduleJob: async () => calls.push('schedule'),
    finishJob: jobId => calls.push(`finish ${jobId}`),
  });
  return { sender, runtime, connectivity, calls };
}

it('finishes a job after the outbox has drained', async () => {
  const { sender, calls } = createSender();

  await sender.runJob('job-1');

  expect(calls).toEqual(['begin', 'drain', 'end', 'finish job-1']);
});

it('drains only after the probe has reached the server', async () => {
  const { sender, connectivity, calls } = createSender({ isOnline: false });
  const job = sender.runJob('job-1');
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).not.toContain('drain');

  connectivity.setOnline(true);
  await job;

  expect(calls).toContain('drain');
});

it('finishes a job when the server stays unreachable', async () => {
  const { sender, calls } = createSender({ isOnline: false });

  sender.runJob('job-1');
  await jest.runAllTimersAsync();

  expect(calls).toContain('finish job-1');
});

it('finishes a job when draining throws', async () => {
  const { sender, runtime, calls } = createSender();
  runtime.drainOutbox.mockRejectedValue(new Error('Failed'));

  await sender.runJob('job-1');

  expect(calls).toEqual(['begin', 'end', 'finish job-1']);
});

it('schedules a job when the app leaves the foreground without a network', async () => {
  const { sender, calls } = createSender({
    hasNetwork: false,
    isOnline: false,
  });

  await sender.finishSending();

  expect(calls).toContain('schedule');
});

it('schedules no job when nothing can be sent', async () => {
  const { sender, calls } = createSender({ hasWork: false });

  await sender.finishSending();

  expect(calls).not.toContain('schedule');
});

it('schedules another job when one expires with items left', async () => {
  const { sender, calls } = createSender();

  await sender.expireJob('job-1');

  expect(calls).toEqual(['finish job-1', 'schedule']);
});
