import {PickerSheet} from '../../components/PickerSheet';
import {STEPS} from '../../domain/enums';
import {filterByStep} from '../../domain/steps';
import {useText} from '../../languages/useText';
import {getStepValues} from './stepText';

/** Picks one of the steps, each shown with its count among `photos`. */
export function StepPicker({title, photos, selectedStep, onSelect, onClose}) {
  const {t} = useText();
  const options = STEPS.map(step => {
    const count = filterByStep(photos, step).length;
    return {
      id: step,
      title: t('photos.stepOption', getStepValues(t, step)),
      badge:
        count > 0
          ? {label: t('common.photoCount', {count})}
          : {label: t('photos.missing'), tone: 'danger'},
    };
  });
  return (
    <PickerSheet
      title={title}
      options={options}
      selectedIds={[selectedStep]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
