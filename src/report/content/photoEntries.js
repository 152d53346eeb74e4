// An entry is `{overline, title, description, photo}`. Its `photo` is
// `{filePath, takenAt, number}`, or null for a step without one. Step photos are
// numbered first, then defect photos.
import {STEPS} from '../../domain/enums';
import {getStepNumber} from '../../domain/steps';

export function getDefectPhotoNumber({photos, defects}, defect) {
  const photographedDefects = defects.filter(each => each.photoPath);
  return photos.length + photographedDefects.indexOf(defect) + 1;
}

function createStepEntry(job, step, photo, {t, formatTank}) {
  return {
    overline: t('report.document.stepNumber', {number: getStepNumber(step)}),
    title: t(`terms.step.${step}`),
    description: formatTank(job.tank),
    photo: photo && {...photo, number: job.photos.indexOf(photo) + 1},
  };
}

export function listStepEntries(job, text) {
  return STEPS.flatMap(step => {
    const photos = job.photos.filter(photo => photo.step === step);
    return (photos.length > 0 ? photos : [null]).map(photo =>
      createStepEntry(job, step, photo, text),
    );
  });
}

/** The first photos before and after cleaning, or null unless the job has both. */
export function findComparisonEntries(job, text) {
  const photos = ['before_cleaning', 'after_cleaning'].map(step =>
    job.photos.find(photo => photo.step === step),
  );
  return photos.every(Boolean)
    ? photos.map(photo => createStepEntry(job, photo.step, photo, text))
    : null;
}

export function listDefectEntries(job, {t}) {
  return job.defects
    .filter(defect => defect.photoPath)
    .map(defect => ({
      overline: t('report.document.defectNumber', {
        number: job.defects.indexOf(defect) + 1,
      }),
      title: t(`terms.severity.${defect.severity}`),
      description: defect.description,
      photo: {
        filePath: defect.photoPath,
        takenAt: defect.photoTakenAt,
        number: getDefectPhotoNumber(job, defect),
      },
    }));
}
