import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import Droplets from 'lucide-react-native/icons/droplets';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Fragment} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {TaskProgress} from '../../components/TaskProgress';
import {
  EXPORT_TABLES,
  JOB_TABLES,
  REGISTER_TABLES,
} from '../../domain/exportTables';
import {useTask} from '../../hooks/useTask';
import {useText} from '../../languages/useText';
import {useCountExportRecordsQuery} from '../../store/transferApi';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {useColors} from '../../theme/ThemeContext';
import {TaskBody} from '../shared/TaskBody';
import {ReadyFile} from './ReadyFile';

const TABLE_GROUPS = {registers: REGISTER_TABLES, jobs: JOB_TABLES};

const TABLE_ICONS = {
  clients: RECORD_ICONS.client,
  properties: RECORD_ICONS.property,
  tanks: RECORD_ICONS.tank,
  workers: RECORD_ICONS.worker,
  trainings: RECORD_ICONS.training,
  equipment: RECORD_ICONS.equipment,
  inspections: RECORD_ICONS.inspection,
  chemicals: RECORD_ICONS.chemical,
  registrations: RECORD_ICONS.registration,
  firm: Store,
  jobs: ClipboardList,
  chemicalUses: RECORD_ICONS.chemical,
  waterReadings: Droplets,
  defects: TriangleAlert,
};

function ExportFooter({task, onExportAll}) {
  const {t, formatError} = useText();
  const {status, progress, result, error} = task;
  if (status === 'running') {
    return (
      <TaskProgress
        title={t('csvExport.writing')}
        fraction={progress ?? 0}
        onCancel={task.cancelTask}
      />
    );
  }
  if (result) {
    return <ReadyFile file={result} onClose={task.resetTask} />;
  }
  return (
    <>
      {error && <Notice tone="danger" message={formatError(error)} />}
      <Button
        icon={FileArchive}
        label={t('csvExport.exportAll')}
        onPress={onExportAll}
      />
    </>
  );
}

export function CsvExportScreen() {
  const {t, language} = useText();
  const colors = useColors();
  const countsQuery = useCountExportRecordsQuery();
  const task = useTask();

  const exportTables = tables =>
    task.runTask(({csvExport}, controls) =>
      csvExport.exportTables({tables, language, ...controls}),
    );

  const renderTable = (table, count) => (
    <ListRow
      key={table}
      icon={TABLE_ICONS[table]}
      tone={count > 0 ? 'accent' : 'neutral'}
      title={t(`csv.tables.${table}`)}
      subtitle={t('csvImport.rowCount', {count})}
      trailing={<Download size={20} color={colors.textMuted} />}
      onPress={() => exportTables([table])}
    />
  );

  return (
    <Screen
      header={<Header title={t('csvExport.title')} />}
      footer={
        <ExportFooter
          task={task}
          onExportAll={() => exportTables(Object.keys(EXPORT_TABLES))}
        />
      }>
      <TaskBody isRunning={task.status === 'running'}>
        <QueryView query={countsQuery}>
          {counts => (
            <ScrollBody>
              <AppText variant="secondary">{t('csvExport.intro')}</AppText>
              {Object.entries(TABLE_GROUPS).map(([group, tables]) => (
                <Fragment key={group}>
                  <SectionTitle>{t(`csvExport.groups.${group}`)}</SectionTitle>
                  <RowGroup>
                    {Object.keys(tables).map(table =>
                      renderTable(table, counts[table]),
                    )}
                  </RowGroup>
                </Fragment>
              ))}
            </ScrollBody>
          )}
        </QueryView>
      </TaskBody>
    </Screen>
  );
}
