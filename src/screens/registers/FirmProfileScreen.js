import Stamp from 'lucide-react-native/icons/stamp';
import {Button} from '../../components/Button';
import {showSuccessToast} from '../../components/Toasts';
import {FIRM_SCHEMA} from '../../domain/registerSchemas';
import {useText} from '../../languages/useText';
import {useGetFirmQuery, useSaveFirmMutation} from '../../store/registersApi';
import {SealControl} from '../photos/SealControl';
import {FormLayout} from './form/FormLayout';
import {useRegisterForm} from './form/useRegisterForm';
import {PendingScreen} from './PendingScreen';

function FirmForm({firm, navigation}) {
  const {t} = useText();
  const [saveFirm] = useSaveFirmMutation();
  const state = useRegisterForm({
    formName: 'firm',
    schema: FIRM_SCHEMA,
    initialValues: firm,
  });
  const {form} = state;

  async function saveAndClose(fields) {
    const {error} = await saveFirm(fields);
    if (!error) {
      showSuccessToast(t('registers.firm.saved'));
      state.closeForm(navigation.goBack);
    }
  }

  // A seal belongs to a saved firm.
  async function saveForSeal(fields) {
    const {error} = await saveFirm(fields);
    if (!error) {
      form.reset(form.getValues());
    }
  }

  return (
    <FormLayout
      state={state}
      title={t('registers.firm.title')}
      note={t('registers.firm.note')}
      onSave={saveAndClose}>
      {firm ? (
        <SealControl firm={firm} />
      ) : (
        <Button
          variant="outline"
          icon={Stamp}
          label={t('registers.firm.saveForSeal')}
          onPress={form.handleSubmit(saveForSeal)}
        />
      )}
    </FormLayout>
  );
}

export function FirmProfileScreen({navigation}) {
  const {t} = useText();
  const query = useGetFirmQuery();
  return query.data === undefined ? (
    <PendingScreen title={t('registers.firm.title')} query={query} />
  ) : (
    <FirmForm firm={query.data} navigation={navigation} />
  );
}
