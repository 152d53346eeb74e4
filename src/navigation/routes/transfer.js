import {CsvExportScreen} from '../../screens/transfer/CsvExportScreen';
import {CsvImportScreen} from '../../screens/transfer/CsvImportScreen';
import {SearchScreen} from '../../screens/transfer/SearchScreen';

export const TRANSFER_ROUTES = {
  CsvExport: CsvExportScreen,
  CsvImport: CsvImportScreen,
  Search: SearchScreen,
};
