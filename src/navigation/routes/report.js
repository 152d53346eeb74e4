import {PeriodExportScreen} from '../../screens/report/PeriodExportScreen';
import {ReportPreviewScreen} from '../../screens/report/ReportPreviewScreen';

export const REPORT_ROUTES = {
  PeriodExport: PeriodExportScreen,
  ReportPreview: ReportPreviewScreen,
};
