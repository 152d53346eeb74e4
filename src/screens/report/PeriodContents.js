import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionTitle} from '../../components/SectionTitle';
import {useText} from '../../languages/useText';

/** What the ZIP of the matching jobs holds. */
export function PeriodContents({jobCount, completedCount}) {
  const {t} = useText();
  const openCount = jobCount - completedCount;
  if (jobCount === 0) {
    return (
      <Notice
        icon={SearchX}
        title={t('errors.period_empty')}
        message={t('report.period.noMatchHint')}
      />
    );
  }
  return (
    <>
      <SectionTitle>{t('report.period.contents')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={t('report.period.ledger')}
          subtitle={t('report.period.rowCount', {count: jobCount})}
        />
        <ListRow
          icon={FileText}
          title={t('report.period.reports')}
          subtitle={t('report.period.fileCount', {count: completedCount})}
        />
      </RowGroup>
      {openCount > 0 && (
        <Notice message={t('report.period.openJobs', {count: openCount})} />
      )}
    </>
  );
}
