import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useGetJobQuery} from '../../store/jobsApi';
import {DarkTheme} from './DarkTheme';

/** Shows the screen `children(job)` in the dark theme, or the job's query state under `title`. */
export function PhotoJobView({jobId, title, children}) {
  const query = useGetJobQuery(jobId);
  return (
    <DarkTheme>
      {query.data ? (
        children(query.data)
      ) : (
        <Screen header={<Header title={title} />}>
          <QueryView query={query} />
        </Screen>
      )}
    </DarkTheme>
  );
}
