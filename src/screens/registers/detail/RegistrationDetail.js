import {Notice} from '../../../components/Notice';
import {useText} from '../../../languages/useText';
import {DetailLayout} from './DetailLayout';
import {DueCard} from './DueCard';
import {FactCard} from './FactCard';
import {TaskButton} from './TaskButton';

export function RegistrationDetail({record, deadlines: [deadline]}) {
  const {t, formatDate} = useText();
  const {number, registeredOn, expiresOn, archivedAt} = record;
  return (
    <DetailLayout
      type="registration"
      record={record}
      title={t('registers.title.registration')}
      subtitle={number}
      action={
        deadline && (
          <TaskButton type="registration" record={record} task="renewal" />
        )
      }>
      {deadline && (
        <DueCard
          deadline={deadline}
          label={t('registers.registration.validUntil')}
          startOn={registeredOn}
          note={t('registers.registration.note')}
        />
      )}
      {!deadline && !archivedAt && (
        <Notice
          title={t('registers.superseded')}
          message={t('registers.registration.supersededNote')}
        />
      )}
      <FactCard
        facts={{number, registeredOn: formatDate(registeredOn)}}
        wideFacts={{
          registrationExpiry: !deadline && formatDate(expiresOn),
          businessType: t('registers.registration.businessType'),
        }}
      />
    </DetailLayout>
  );
}
