import {launchChromium} from '../../dev/support/launchChromium';
import {listPageFaults} from './sceneAudit';

const TARGET_STYLE = 'width: 48px; height: 48px';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({viewport: {width: 320, height: 640}});
});
afterAll(() => browser.close());

test.each([
  ['the page is blank', '<div></div>'],
  [
    'control "OK" has no role',
    `<div style="cursor: pointer; ${TARGET_STYLE}">OK</div>`,
  ],
  [
    'button "" has no label',
    `<p>Text</p><div role="button" style="${TARGET_STYLE}"></div>`,
  ],
  [
    'tab "OK" is 48 × 47',
    '<div role="tab" style="width: 48px; height: 47px">OK</div>',
  ],
  ['"jobs.title" has a raw key or placeholder', '<p>jobs.title</p>'],
  ['"Lot {{lot}}" has a raw key or placeholder', '<p>Lot {{lot}}</p>'],
  ['"Text" overflows horizontally', '<p style="width: 330px">Text</p>'],
])('the audit reports: %s', async (fault, html) => {
  await page.setContent(html);
  expect(await listPageFaults(page)).toEqual([fault]);
});
