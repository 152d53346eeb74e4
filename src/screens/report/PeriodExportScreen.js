import {useState} from 'react';
import * as v from 'valibot';
import {AppText} from '../../components/AppText';
import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollBody} from '../../components/Screen';
import {PERIOD_FILTER_SCHEMA, getPeriodPresets} from '../../domain/periods';
import {useAppearance} from '../../hooks/useAppearance';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useTask} from '../../hooks/useTask';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {useCountPeriodJobsQuery} from '../../store/reportApi';
import {TaskBody} from '../shared/TaskBody';
import {PeriodContents} from './PeriodContents';
import {PeriodExportFooter} from './PeriodExportFooter';
import {PeriodFilterForm} from './PeriodFilterForm';

export function PeriodExportScreen() {
  const {t, formatIssue} = useText();
  const {reportLanguage: language} = useAppearance();
  const presets = getPeriodPresets(useToday());
  const [filter, setFilter] = useState({
    ...presets.fiscal_year,
    clientId: null,
    propertyId: null,
  });
  const issue = v.safeParse(PERIOD_FILTER_SCHEMA, filter).issues?.[0];
  const countQuery = useCountPeriodJobsQuery(filter, {skip: Boolean(issue)});
  const task = useTask();
  const [deliveredResult, setDeliveredResult] = useState(null);
  const isRunning = task.status === 'running';

  useLeaveGuard({
    isRunning,
    isUnsaved: task.status === 'done' && task.result !== deliveredResult,
  });

  // A ZIP that was made for other filters must not be shared.
  function changeFilter(changes) {
    task.cancelTask();
    task.resetTask();
    setFilter({...filter, ...changes});
  }

  const exportPeriod = () =>
    task.runTask(({periodExport}, options) =>
      periodExport.exportPeriod({filter, language}, options),
    );

  return (
    <Screen
      header={<Header title={t('report.period.title')} />}
      footer={
        <PeriodExportFooter
          task={task}
          jobCount={issue ? undefined : countQuery.currentData?.jobCount}
          onExport={exportPeriod}
          onDelivered={() => setDeliveredResult(task.result)}
        />
      }>
      <TaskBody isRunning={isRunning}>
        <ScrollBody>
          <AppText variant="secondary">{t('report.period.intro')}</AppText>
          <PeriodFilterForm
            filter={filter}
            presets={presets}
            dateError={issue && formatIssue(issue.message)}
            onChange={changeFilter}
          />
          {!issue && (
            <QueryView query={countQuery}>
              {counts => <PeriodContents {...counts} />}
            </QueryView>
          )}
        </ScrollBody>
      </TaskBody>
    </Screen>
  );
}
