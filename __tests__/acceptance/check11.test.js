import {recordSampleJob} from '../../dev/sample/recordSampleJob';
import {readPdfText} from '../support/previewPdf';
import {createCrew} from '../support/records';
import {openRegisterPath, pressRow} from '../support/registerScreens';
import {pressControl, renderApp} from '../support/renderApp';
import {shareShownFile} from '../support/reportScreens';
import {
  EXPIRED_STATUS,
  findPlanRow,
  findPropertyPaywall,
  pressAddProperty,
  seedProperties,
} from '../support/subscriptions';

async function renderLapsedFirm() {
  const app = await renderApp({
    async seed(services, adapters) {
      const {tankId} = await seedProperties(services, 5);
      const crew = await createCrew(services);
      await recordSampleJob(services, adapters, {
        tankId,
        workDate: '2026-05-10',
        steps: [],
        ...crew,
      });
      adapters.billing.configure({status: EXPIRED_STATUS});
    },
  });
  await findPlanRow('Subscription ended');
  return app;
}

test('acceptance check 11: with an expired subscription and 5 properties, a property opens and its PDF exports', async () => {
  const {adapters} = await renderLapsedFirm();

  await openRegisterPath(
    'Clients',
    'Aoba Management',
    'Aoba Heights',
    'Receiving tank',
  );
  await pressRow('10 May 2026');
  await pressControl('Generate PDF');

  expect(readPdfText((await shareShownFile(adapters)).path)).toContain(
    'Aoba Heights',
  );
});

test('acceptance check 11: with an expired subscription and 5 properties, adding a property is blocked', async () => {
  await renderLapsedFirm();

  await pressAddProperty();

  expect(await findPropertyPaywall()).toBeVisible();
});
