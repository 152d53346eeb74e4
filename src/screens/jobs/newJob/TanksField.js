import {useMemo, useState} from 'react';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {CheckRow} from '../../../components/CheckRow';
import {Field} from '../../../components/Field';
import {Notice} from '../../../components/Notice';
import {PickerSheet} from '../../../components/PickerSheet';
import {QueryView} from '../../../components/QueryView';
import {SelectField} from '../../../components/SelectField';
import {createSearchKey} from '../../../domain/searchText';
import {useAddRecord} from '../../../hooks/useAddRecord';
import {useText} from '../../../languages/useText';
import {useListOpenJobsQuery} from '../../../store/jobsApi';
import {useListTanksQuery} from '../../../store/registersApi';

function TankPicker({tanksQuery, onAdd, ...sheetProps}) {
  const {t, formatTank, joinDetails} = useText();
  const options = useMemo(
    () =>
      tanksQuery.data
        ?.filter(tank => tank.isActive)
        .map(tank => ({
          id: tank.id,
          title: tank.propertyName,
          subtitle: joinDetails(formatTank(tank), tank.clientName),
          searchKey:
            createSearchKey([formatTank(tank)]) + `\n${tank.searchKey}`,
        })),
    [tanksQuery.data, formatTank, joinDetails],
  );
  return (
    <PickerSheet
      isSearchable
      title={t('jobs.newJob.tank')}
      options={options}
      placeholder={<QueryView query={tanksQuery} />}
      addAction={{label: t('common.addNew.tank'), onPress: onAdd}}
      {...sheetProps}
    />
  );
}

function OpenJobNotice({tank, onOpenJob}) {
  const {t, formatDate, formatTank} = useText();
  const {currentData: jobs} = useListOpenJobsQuery({tankId: tank.id});
  const job = jobs?.find(each => each.revision === 0);
  return (
    job && (
      <Notice
        message={t('jobs.newJob.hasOpenJob', {
          tank: formatTank(tank),
          date: formatDate(job.workDate),
        })}>
        <Button
          variant="outline"
          label={t('jobs.newJob.openJob')}
          onPress={() => onOpenJob(job.id)}
        />
      </Notice>
    )
  );
}

/** Picks one tank, then offers the other tanks of its property. `value` holds their ids. */
export function TanksField({value, onChange, error, onOpenJob}) {
  const {t, formatTank, joinDetails} = useText();
  const [isOpen, setIsOpen] = useState(false);
  const tanksQuery = useListTanksQuery();
  const selectTank = tankId => onChange([tankId]);
  const addRecord = useAddRecord(selectTank);
  const tanks = tanksQuery.data ?? [];
  const firstTank = tanks.find(tank => tank.id === value[0]);
  const otherTanks = tanks.filter(
    tank =>
      tank.isActive &&
      tank.propertyId === firstTank?.propertyId &&
      tank !== firstTank,
  );

  function openTankForm() {
    setIsOpen(false);
    addRecord('tank', {});
  }

  return (
    <>
      <SelectField
        label={t('jobs.newJob.tank')}
        valueText={
          firstTank &&
          joinDetails(firstTank.propertyName, formatTank(firstTank))
        }
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {otherTanks.length > 0 && (
        <Field
          label={t('jobs.newJob.otherTanks')}
          hint={t('jobs.newJob.otherTanksHint')}>
          <RowGroup>
            {otherTanks.map(tank => (
              <CheckRow
                key={tank.id}
                title={formatTank(tank)}
                isChecked={value.includes(tank.id)}
                onChange={isChecked =>
                  onChange(
                    isChecked
                      ? [...value, tank.id]
                      : value.filter(id => id !== tank.id),
                  )
                }
              />
            ))}
          </RowGroup>
        </Field>
      )}
      {tanks
        .filter(tank => value.includes(tank.id))
        .map(tank => (
          <OpenJobNotice key={tank.id} tank={tank} onOpenJob={onOpenJob} />
        ))}
      {isOpen && (
        <TankPicker
          tanksQuery={tanksQuery}
          selectedIds={value.slice(0, 1)}
          onSelect={selectTank}
          onAdd={openTankForm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
