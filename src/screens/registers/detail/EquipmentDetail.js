import {shiftDays} from '../../../domain/dates';
import {useText} from '../../../languages/useText';
import {useListRecordsQuery} from '../../../store/registersApi';
import {AddButton} from '../AddButton';
import {DetailLayout} from './DetailLayout';
import {DueCard} from './DueCard';
import {FactCard} from './FactCard';
import {useLogList} from './useLogList';

export function useEquipmentQueries(equipmentId) {
  return {
    inspections: useListRecordsQuery({
      type: 'inspection',
      where: {equipmentId},
    }),
  };
}

export function EquipmentDetail({record, inspections, deadlines: [deadline]}) {
  const {t, formatDate} = useText();
  const {id, serial, cycleDays} = record;
  const inspectedOn = deadline?.dueOn && shiftDays(deadline.dueOn, -cycleDays);
  const list = useLogList('inspection', inspections, ({date, result}) => ({
    title: formatDate(date),
    subtitle: result,
  }));
  return (
    <DetailLayout
      type="equipment"
      record={record}
      subtitle={t('registers.title.equipment')}
      list={list}
      action={<AddButton type="inspection" defaults={{equipmentId: id}} />}>
      {deadline && (
        <DueCard
          deadline={deadline}
          label={t('registers.equipment.nextDue')}
          startOn={inspectedOn}
          note={
            inspectedOn
              ? t('registers.equipment.lastInspected', {
                  date: formatDate(inspectedOn),
                })
              : t('registers.equipment.neverInspected')
          }
        />
      )}
      <FactCard
        facts={{
          serial,
          cycleDays: t('registers.equipment.cycle', {count: cycleDays}),
        }}
      />
    </DetailLayout>
  );
}
