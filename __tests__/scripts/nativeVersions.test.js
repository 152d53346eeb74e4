import {
  calculateBuildNumber,
  planVersionUpdates,
} from '../../scripts/version/nativeVersions';
import {createProjectCopy} from './createProjectCopy';

let project;

beforeEach(() => {
  project = createProjectCopy();
  project.writeFile('package.json', '{"version": "72.3.14"}');
});

afterEach(() => {
  project.dispose();
});

test('the build number grows across a minor and a major release', () => {
  expect(
    ['1.0.99', '1.1.0', '1.99.99', '2.0.0'].map(calculateBuildNumber),
  ).toEqual([10099, 10100, 19999, 20000]);
});

test.each(['1.0', '1.100.0', '1.0.0-beta'])(
  'the version %s is rejected',
  version => {
    expect(() => calculateBuildNumber(version)).toThrow(version);
  },
);

test('the Gradle file receives the version and build number', () => {
  const [{text}] = planVersionUpdates(project.projectDirectory);
  expect(text).toMatch(/versionCode 720314\s+versionName "72.3.14"/);
});

test('both Xcode configurations receive the version and build number', () => {
  const [, {text}] = planVersionUpdates(project.projectDirectory);
  expect(
    text.match(
      /MARKETING_VERSION = 72.3.14;|CURRENT_PROJECT_VERSION = 720314;/g,
    ),
  ).toHaveLength(4);
});

test('a native file without the setting throws', () => {
  project.replaceText('android/app/build.gradle', /versionCode \d+/, '');
  expect(() => planVersionUpdates(project.projectDirectory)).toThrow(
    'versionCode',
  );
});
