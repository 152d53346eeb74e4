import {Notice} from '../../../components/Notice';
import {useText} from '../../../languages/useText';
import {
  useListPropertiesQuery,
  useListTanksQuery,
} from '../../../store/registersApi';
import {LimitUsage} from '../../subscription/LimitUsage';
import {AddButton} from '../AddButton';
import {DetailLayout} from './DetailLayout';
import {FactCard} from './FactCard';
import {useChildList} from './useChildList';

export function usePropertyQueries(id) {
  return {
    summaries: useListPropertiesQuery({id}),
    tanks: useListTanksQuery({propertyId: id}),
  };
}

export function PropertyDetail({
  record: property,
  summaries: [summary],
  tanks,
  deadlines,
}) {
  const {t} = useText();
  const {id, location, accessNotes, contaminationRisk} = property;
  return (
    <DetailLayout
      type="property"
      record={property}
      subtitle={summary?.clientName}
      parent={{
        type: 'client',
        id: property.clientId,
        name: summary?.clientName,
      }}
      hasArchivedParent={summary?.hasArchivedParent}
      list={useChildList('tank', tanks, deadlines)}
      action={
        <>
          <LimitUsage type="tank" />
          <AddButton type="tank" defaults={{propertyId: id}} />
        </>
      }>
      <FactCard wideFacts={{location, accessNotes}} />
      {contaminationRisk && (
        <Notice
          tone="warning"
          title={t('registers.fields.contaminationRisk')}
          message={t('registers.hints.contaminationRisk')}
        />
      )}
    </DetailLayout>
  );
}
