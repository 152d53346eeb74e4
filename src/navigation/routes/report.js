import {ReportPreviewScreen} from '../../screens/report/ReportPreviewScreen';

export const REPORT_ROUTES = {ReportPreview: ReportPreviewScreen};
