import {advanceClock, openDraftJob} from '../../support/jobs';

const createContent = ({stage}) => ({
  title: stage,
  body: '',
  channel: {id: 'timers', name: 'Timers'},
});

async function openRunningTimer() {
  const context = await openDraftJob();
  const {adapters, jobEntries, timers, jobId, getJob} = context;
  const timer = {jobId, useId: (await getJob()).chemicalUses[0].id};
  await jobEntries.startTimer(timer);

  async function syncAndList() {
    await timers.syncNotifications(createContent);
    return adapters.notifications.listNotifications();
  }

  return {...context, timer, syncAndList};
}

test('stopping records the elapsed whole minutes', async () => {
  const {adapters, jobEntries, timer, getJob} = await openRunningTimer();
  advanceClock(adapters, 29.5);

  await jobEntries.stopTimer(timer);

  expect((await getJob()).chemicalUses[0]).toMatchObject({
    standingMin: 29,
    timerStartedAt: null,
  });
});

test('a discarded timer records nothing', async () => {
  const {jobEntries, timer, getJob} = await openRunningTimer();

  await jobEntries.cancelTimer(timer);

  expect((await getJob()).chemicalUses[0]).toMatchObject({
    standingMin: null,
    timerStartedAt: null,
  });
});

test('the notification is due 30 minutes after the start and opens Chemicals', async () => {
  const {jobId, getJob, syncAndList} = await openRunningTimer();
  const {timerStartedAt} = (await getJob()).chemicalUses[0];

  expect(await syncAndList()).toMatchObject([
    {
      timestamp: Date.parse(timerStartedAt) + 30 * 60000,
      data: {
        route: 'JobWorkspace',
        params: JSON.stringify({jobId, segment: 'chemicals'}),
      },
    },
  ]);
});

test('a timer past its alarm schedules nothing', async () => {
  const {adapters, syncAndList} = await openRunningTimer();

  advanceClock(adapters, 31);

  expect(await syncAndList()).toEqual([]);
});

test.each(['completeJob', 'deleteJob'])(
  '%s cancels the notification',
  async name => {
    const {jobs, jobId, syncAndList} = await openRunningTimer();
    await syncAndList();

    await jobs[name](jobId);

    expect(await syncAndList()).toEqual([]);
  },
);

test('at most two notifications are pending', async () => {
  const {jobEntries, addJob, getJob, syncAndList} = await openRunningTimer();
  const jobId = await addJob();

  for (const use of (await getJob(jobId)).chemicalUses) {
    await jobEntries.startTimer({jobId, useId: use.id});
  }

  expect(await syncAndList()).toHaveLength(2);
});
