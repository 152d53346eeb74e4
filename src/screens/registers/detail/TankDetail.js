import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Wrench from 'lucide-react-native/icons/wrench';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {useText} from '../../../languages/useText';
import {
  useListLastDefectsQuery,
  useListTankJobsQuery,
} from '../../../store/jobsApi';
import {useListTanksQuery} from '../../../store/registersApi';
import {SEVERITY_TONES} from '../../../theme/palettes';
import {StartJobAction} from '../../jobs/StartJobAction';
import {JobRow} from '../../shared/JobRow';
import {DetailLayout} from './DetailLayout';
import {DueCard} from './DueCard';
import {FactCard} from './FactCard';

export function useTankQueries(id) {
  return {
    summaries: useListTanksQuery({id}),
    jobs: useListTankJobsQuery(id),
    defects: useListLastDefectsQuery({tankId: id}),
  };
}

function LastDefects({defects}) {
  const {t, formatDate} = useText();
  return (
    <>
      <SectionTitle>{t('registers.tank.lastDefects')}</SectionTitle>
      <RowGroup>
        {defects.map(({id, description, severity, workDate}) => (
          <ListRow
            key={id}
            icon={Wrench}
            tone={SEVERITY_TONES[severity]}
            title={description}
            subtitle={formatDate(workDate)}
            badge={{
              label: t(`terms.severity.${severity}`),
              tone: SEVERITY_TONES[severity],
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function TankDetail({
  record: tank,
  summaries: [summary],
  jobs,
  defects,
  deadlines: [deadline],
}) {
  const {t, formatCapacity, formatDate, formatTank, joinDetails} = useText();
  const cleanedOn = summary?.latestCleanedOn;
  const cleanedText = cleanedOn && formatDate(cleanedOn);

  const renderJob = job => (
    <JobRow
      job={job}
      title={formatDate(job.workDate)}
      subtitle={joinDetails(
        t('common.photoCount', {count: job.photoCount}),
        job.defectCount && t('common.defectCount', {count: job.defectCount}),
      )}
    />
  );

  return (
    <DetailLayout
      type="tank"
      record={tank}
      title={formatTank(tank)}
      subtitle={summary && `${summary.clientName} › ${summary.propertyName}`}
      parent={{
        type: 'property',
        id: tank.propertyId,
        name: summary?.propertyName,
      }}
      hasArchivedParent={summary?.hasArchivedParent}
      action={<StartJobAction tankId={tank.id} />}
      list={{
        sections: [{title: t('registers.tank.history'), items: jobs}],
        renderRow: renderJob,
        emptyIcon: ClipboardList,
        emptyMessage: t('registers.tank.noJobs'),
      }}>
      {deadline && (
        <DueCard
          deadline={deadline}
          label={t('registers.tank.nextDue')}
          startOn={cleanedOn}
          note={
            cleanedOn
              ? t('registers.tank.lastCleaned', {date: cleanedText})
              : t('registers.tank.neverCleaned')
          }
        />
      )}
      <FactCard
        facts={{
          material: tank.material,
          capacityM3: formatCapacity(tank.capacityM3),
          dimensions: tank.dimensions,
        }}
        wideFacts={{lastCleanedOn: !deadline && cleanedText}}
      />
      {defects.length > 0 && <LastDefects defects={defects} />}
    </DetailLayout>
  );
}
