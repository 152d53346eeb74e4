import {ImportDone} from './ImportDone';
import {ImportIntro} from './ImportIntro';
import {ImportMapping} from './ImportMapping';
import {ImportPreview} from './ImportPreview';
import {useCsvImport} from './useCsvImport';

const STEP_COMPONENTS = {
  intro: ImportIntro,
  mapping: ImportMapping,
  preview: ImportPreview,
  done: ImportDone,
};

/** One route holds every step, so the file outlasts a visit to the Paywall. */
export function CsvImportScreen() {
  const flow = useCsvImport();
  const Step = STEP_COMPONENTS[flow.state.step];
  return <Step flow={flow} />;
}
