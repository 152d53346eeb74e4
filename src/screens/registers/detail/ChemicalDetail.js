import {useText} from '../../../languages/useText';
import {DetailLayout} from './DetailLayout';
import {DueCard} from './DueCard';
import {FactCard} from './FactCard';
import {TaskButton} from './TaskButton';

export function ChemicalDetail({record: chemical, deadlines: [deadline]}) {
  const {t, formatDate} = useText();
  return (
    <DetailLayout
      type="chemical"
      record={chemical}
      subtitle={t('registers.chemical.name')}
      action={
        <TaskButton type="chemical" record={chemical} task="replacement" />
      }>
      {deadline && (
        <DueCard
          deadline={deadline}
          label={t('registers.fields.chemicalExpiry')}
          note={t('registers.chemical.note')}
        />
      )}
      <FactCard
        facts={{
          kind: t(`terms.chemicalKind.${chemical.kind}`),
          lot: chemical.lot,
        }}
        wideFacts={{
          chemicalExpiry: !deadline && formatDate(chemical.expiresOn),
        }}
      />
    </DetailLayout>
  );
}
