import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {showSuccessToast} from '../../../components/Toasts';
import {createRegisterSchema} from '../../../domain/registerSchemas';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {
  useCreateRecordMutation,
  useListRecordsQuery,
} from '../../../store/registersApi';
import {PendingScreen} from '../PendingScreen';
import {FormLayout} from './FormLayout';
import {getDefaultValues} from './formValues';
import {useLogOwnerName} from './useLogOwnerName';
import {useRegisterForm} from './useRegisterForm';

export function AddForm({type, formName = type, defaults, requestKey}) {
  const {t} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const [createRecord] = useCreateRecordMutation({fixedCacheKey: requestKey});
  const subtitle = useLogOwnerName(type, defaults);
  const state = useRegisterForm({
    formName,
    schema: createRegisterSchema(formName, today),
    initialValues: {...getDefaultValues(type, today), ...defaults},
  });

  async function saveRecord(fields) {
    const {error} = await createRecord({type: formName, fields});
    if (!error) {
      showSuccessToast(t(`registers.added.${type}`));
      state.closeForm(navigation.goBack);
    } else if (error.code === 'limit_reached') {
      navigation.push('Paywall', {limitType: error.details.type});
    }
  }

  return (
    <FormLayout
      state={state}
      title={t(`registers.add.${type}`)}
      subtitle={subtitle}
      note={formName === 'site' && t('registers.siteNote')}
      onSave={saveRecord}
    />
  );
}

function TankForm({clients, ...params}) {
  // Decided once, because saving a site adds the first client.
  const [hasClient] = useState(clients.some(client => !client.archivedAt));
  return <AddForm {...params} formName={hasClient ? 'tank' : 'site'} />;
}

/** Adds a tank whose property is not given. The first one also adds its client and property. */
export function AddUnassignedTankForm(params) {
  const {t} = useText();
  const query = useListRecordsQuery({type: 'client'});
  return query.data ? (
    <TankForm clients={query.data} {...params} />
  ) : (
    <PendingScreen title={t('registers.add.tank')} query={query} />
  );
}
