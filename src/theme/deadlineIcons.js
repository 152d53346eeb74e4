import Award from 'lucide-react-native/icons/award';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {RECORD_ICONS} from './recordIcons';

/** The icon of each deadline type. */
export const DEADLINE_ICONS = {
  cleaning: RECORD_ICONS.tank,
  registration: RECORD_ICONS.registration,
  training: RECORD_ICONS.training,
  certificate: Award,
  stool_test: Stethoscope,
  equipment: RECORD_ICONS.equipment,
  chemical: RECORD_ICONS.chemical,
};
