import {ErrorState} from '../../components/QueryView';
import {Screen} from '../../components/Screen';

export function RecoveryScreen({error, onRetry}) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}
