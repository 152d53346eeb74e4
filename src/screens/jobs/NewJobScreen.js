import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useText} from '../../languages/useText';
import {useGetJobProposalQuery} from '../../store/jobsApi';
import {NewJobForm} from './newJob/NewJobForm';

export function NewJobScreen({route}) {
  const {t} = useText();
  const tankId = route.params?.tankId ?? null;
  const proposalQuery = useGetJobProposalQuery(tankId);
  const header = <Header title={t('jobs.newJob.title')} />;
  return proposalQuery.data ? (
    <NewJobForm header={header} tankId={tankId} proposal={proposalQuery.data} />
  ) : (
    <Screen header={header}>
      <QueryView query={proposalQuery} />
    </Screen>
  );
}
