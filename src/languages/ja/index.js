import backup from './backup';
import common from './common';
import csv from './csv';
import deadlines from './deadlines';
import jobEntries from './jobEntries';
import jobs from './jobs';
import photos from './photos';
import registerForms from './registerForms';
import registers from './registers';
import report from './report';
import settings from './settings';
import subscription from './subscription';
import terms from './terms';
import transfer from './transfer';

export default [
  common,
  terms,
  registers,
  registerForms,
  deadlines,
  settings,
  jobs,
  jobEntries,
  photos,
  report,
  backup,
  subscription,
  transfer,
  csv,
];
