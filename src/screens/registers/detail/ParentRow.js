import {useNavigationState} from '@react-navigation/native';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {usePushScreen} from '../../../hooks/usePushScreen';
import {useText} from '../../../languages/useText';
import {RECORD_ICONS} from '../../../theme/recordIcons';

/** Leads up to a property or client, unless Back already does. */
export function ParentRow({type, id, name}) {
  const {t} = useText();
  const pushScreen = usePushScreen();
  const isInStack = useNavigationState(state =>
    state.routes.some(route => route.params?.id === id),
  );
  if (isInStack) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS[type]}
        title={name}
        subtitle={t(`registers.parent.${type}`)}
        onPress={() => pushScreen('RecordDetail', {type, id})}
      />
    </RowGroup>
  );
}
