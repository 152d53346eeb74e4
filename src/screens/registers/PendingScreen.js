import {Header} from '../../components/Header';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';

/** The loading, error or deleted state of a screen whose `query` has no data. */
export function PendingScreen({title, query}) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
