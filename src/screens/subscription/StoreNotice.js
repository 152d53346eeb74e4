import Clock from 'lucide-react-native/icons/clock';
import {Notice} from '../../components/Notice';
import {useText} from '../../languages/useText';

const OUTCOME_NOTICES = {
  pending: {tone: 'warning', icon: Clock},
  nothing_to_restore: {tone: 'neutral'},
  restored: {tone: 'accent'},
};

/** Tells how the purchase or restore in `task` ended. */
export function StoreNotice({task: {error, result}}) {
  const {t, formatError} = useText();
  if (error) {
    return <Notice tone="danger" message={formatError(error)} />;
  }
  const notice = OUTCOME_NOTICES[result];
  return notice ? (
    <Notice {...notice} message={t(`subscription.outcome.${result}`)} />
  ) : null;
}
