import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {proposeMapping} from '../../src/domain/import/columnMapping';

export function getSamplePath(language) {
  return path.join(__dirname, `../../dev/sample/tanks.${language}.csv`);
}

export function readSample(language) {
  return fs.readFileSync(getSamplePath(language), 'utf8');
}

/** Writes `content`, a string or bytes, and returns it as a picked file. */
export function writePickedFile(device, content, name = 'tanks.csv') {
  const filePath = path.join(device.dataDirectory, name);
  fs.writeFileSync(filePath, content);
  return {path: filePath, name, byteSize: fs.statSync(filePath).size};
}

export async function previewContent({device, services}, content) {
  const {csvImport} = services;
  const sheetRows = await csvImport.readFile(writePickedFile(device, content));
  return csvImport.previewImport(sheetRows, proposeMapping(sheetRows));
}

/** Resolves the number of added records by type. */
export async function importContent(phone, content, defaultKind = 'receiving') {
  const {rows} = await previewContent(phone, content);
  return phone.services.csvImport.importRows({rows, defaultKind});
}

/** Returns the rows of CSV text as objects keyed by header. */
export function parseCsvRecords(text) {
  return Papa.parse(text, {header: true, skipEmptyLines: true, delimiter: ','})
    .data;
}
