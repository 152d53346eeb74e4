import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {createServices} from '../../src/services/createServices';
import {createFakeAdapters} from '../createFakeAdapters';
import {recordSampleReportJob} from '../sample/recordSampleReportJob';

const USAGE =
  'Usage: npm run report:sample -- OUTPUT.pdf [--language en|ja] [--photos DIRECTORY]';
const LANGUAGES = ['en', 'ja'];
const IMAGE_NAME_PATTERN =
  /^[^.].*\.(jpe?g|png|webp|heic|heif|avif|tiff?|gif)$/i;

// npm runs a script in the project directory, and keeps the caller's in INIT_CWD.
const resolveArgumentPath = text =>
  path.resolve(process.env.INIT_CWD ?? '.', text);

function parseArguments() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      language: {type: 'string', default: 'en'},
      photos: {type: 'string'},
    },
  });
  if (positionals.length !== 1) {
    throw new Error(
      `Expected one output path, received ${positionals.length}.\n${USAGE}`,
    );
  }
  if (!LANGUAGES.includes(values.language)) {
    throw new Error(
      `--language is "${values.language}"; expected ${LANGUAGES.join(' or ')}.`,
    );
  }
  return {
    outputPath: resolveArgumentPath(positionals[0]),
    language: values.language,
    photoDirectory: values.photos && resolveArgumentPath(values.photos),
  };
}

async function listImagePaths(directory) {
  const names = (await fs.readdir(directory)).filter(name =>
    IMAGE_NAME_PATTERN.test(name),
  );
  if (names.length === 0) {
    throw new Error(`--photos directory ${directory} contains no image file.`);
  }
  return names.sort().map(name => path.join(directory, name));
}

async function writeSampleReport() {
  const {outputPath, language, photoDirectory} = parseArguments();
  const libraryPaths = photoDirectory && (await listImagePaths(photoDirectory));
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tankarte-'));
  const adapters = createFakeAdapters({dataDirectory});
  try {
    const services = await createServices(adapters);
    const jobId = await recordSampleReportJob(services, adapters, {
      language,
      libraryPaths,
    });
    const {file, pageCount, byteSize} = await services.reports.generateReport({
      jobId,
      language,
    });
    await fs.mkdir(path.dirname(outputPath), {recursive: true});
    await fs.copyFile(file.path, outputPath);
    console.log(`Wrote ${outputPath}: ${pageCount} pages, ${byteSize} bytes.`);
  } finally {
    await adapters.dispose();
    await fs.rm(dataDirectory, {recursive: true, force: true});
  }
}

writeSampleReport().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
