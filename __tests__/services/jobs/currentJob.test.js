import {shiftDays} from '../../../src/domain/dates';
import {TODAY} from '../../support/device';
import {advanceClock, openDraftJob} from '../../support/jobs';

const DAY_MIN = 24 * 60;
const TOMORROW = shiftDays(TODAY, 1);

const tickItem = ({jobEntries}, jobId) =>
  jobEntries.setSafetyItem({jobId, item: 'ladder', isChecked: true});
const getCurrentJobId = async ({jobs}) => (await jobs.getCurrentJob())?.id;

test('a job worked on today precedes a newer draft', async () => {
  const context = await openDraftJob();
  await tickItem(context, context.jobId);
  advanceClock(context.adapters, 5);

  await context.addJob();

  expect(await getCurrentJobId(context)).toBe(context.jobId);
});

test("today's draft precedes a job left open yesterday", async () => {
  const context = await openDraftJob();
  await tickItem(context, context.jobId);
  const draftId = await context.addJob({workDate: TOMORROW});

  advanceClock(context.adapters, DAY_MIN);

  expect(await getCurrentJobId(context)).toBe(draftId);
});

test('a draft precedes a job under correction', async () => {
  const context = await openDraftJob();
  const draftId = await context.addJob();
  await context.jobs.completeJob(context.jobId);

  await context.jobs.reopenJob(context.jobId);

  expect(await getCurrentJobId(context)).toBe(draftId);
});

test('a future draft is not current', async () => {
  const context = await openDraftJob({workDate: TOMORROW});

  expect(await getCurrentJobId(context)).toBeUndefined();
});
