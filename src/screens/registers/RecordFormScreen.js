import {useText} from '../../languages/useText';
import {useGetRecordQuery} from '../../store/registersApi';
import {AddForm, AddUnassignedTankForm} from './form/AddForm';
import {EditForm} from './form/EditForm';
import {TaskForm} from './form/TaskForm';
import {PendingScreen} from './PendingScreen';

function ExistingRecordForm({id, ...params}) {
  const {t} = useText();
  const {type, task} = params;
  const query = useGetRecordQuery({type, id});
  if (!query.data) {
    return <PendingScreen title={t(`registers.edit.${type}`)} query={query} />;
  }
  const Form = task ? TaskForm : EditForm;
  return <Form record={query.data} {...params} />;
}

/**
 * Adds a record (`{type, defaults, requestKey}`), edits one (`{type, id}`), or
 * clears its deadline (`{type, id, task}`).
 */
export function RecordFormScreen({route: {params}}) {
  if (params.id) {
    return <ExistingRecordForm {...params} />;
  }
  if (params.type === 'tank' && !params.defaults?.propertyId) {
    return <AddUnassignedTankForm {...params} />;
  }
  return <AddForm {...params} />;
}
