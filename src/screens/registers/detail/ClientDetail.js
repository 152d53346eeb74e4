import {useText} from '../../../languages/useText';
import {useListPropertiesQuery} from '../../../store/registersApi';
import {LimitUsage} from '../../subscription/LimitUsage';
import {AddButton} from '../AddButton';
import {DetailLayout} from './DetailLayout';
import {FactCard} from './FactCard';
import {useChildList} from './useChildList';

export function useClientQueries(clientId) {
  return {properties: useListPropertiesQuery({clientId})};
}

export function ClientDetail({record: client, properties, deadlines}) {
  const {t} = useText();
  return (
    <DetailLayout
      type="client"
      record={client}
      subtitle={t('registers.fields.clientId')}
      list={useChildList('property', properties, deadlines)}
      action={
        <>
          <LimitUsage type="property" />
          <AddButton type="property" defaults={{clientId: client.id}} />
        </>
      }>
      <FactCard wideFacts={{contact: client.contact, notes: client.notes}} />
    </DetailLayout>
  );
}
