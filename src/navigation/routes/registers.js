import {FirmProfileScreen} from '../../screens/registers/FirmProfileScreen';
import {RecordDetailScreen} from '../../screens/registers/RecordDetailScreen';
import {RecordFormScreen} from '../../screens/registers/RecordFormScreen';
import {RecordListScreen} from '../../screens/registers/RecordListScreen';

export const REGISTERS_ROUTES = {
  RecordList: RecordListScreen,
  RecordDetail: RecordDetailScreen,
  RecordForm: RecordFormScreen,
  FirmProfile: FirmProfileScreen,
};
