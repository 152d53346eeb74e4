import {dependencies} from '../../package.json';
import {collectLicenses} from '../../scripts/licenses/collectLicenses';
import {PROJECT_DIRECTORY} from '../../scripts/projectFiles';
import licenses from '../../src/assets/licenses.json';

test('licenses.json is what `npm run licenses` writes', () => {
  expect(licenses).toEqual(collectLicenses(PROJECT_DIRECTORY));
});

test('every direct dependency except the install-time patcher is listed', () => {
  const listedNames = licenses.packages.map(entry => entry.name);

  expect(
    Object.keys(dependencies).filter(name => !listedNames.includes(name)),
  ).toEqual(['patch-package']);
});

test('the font is listed with the text of its licence', () => {
  const font = licenses.packages.find(({name}) => name === 'Plus Jakarta Sans');

  expect(licenses.texts[font.textIndex]).toContain('SIL OPEN FONT LICENSE');
});
