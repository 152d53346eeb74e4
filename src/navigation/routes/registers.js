import {FirmProfileScreen} from '../../screens/registers/FirmProfileScreen';
import {RecordFormScreen} from '../../screens/registers/RecordFormScreen';

export const REGISTERS_ROUTES = {
  RecordForm: RecordFormScreen,
  FirmProfile: FirmProfileScreen,
};
