import {nativeShare} from './support/nativeModules';

import {share} from '../../src/device/share';

const FILE = {
  path: '/cache/報 #1.pdf',
  mimeType: 'application/pdf',
  title: 'Report',
};

test('shareFile passes an escaped file URI and the type', async () => {
  nativeShare.open.mockResolvedValue({success: true});
  await share.shareFile(FILE);
  expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/%E5%A0%B1%20%231.pdf'],
    type: 'application/pdf',
  });
});

test.each([true, false])(
  'shareFile resolves %s from the sheet',
  async success => {
    nativeShare.open.mockResolvedValue({success});
    expect(await share.shareFile(FILE)).toBe(success);
  },
);
