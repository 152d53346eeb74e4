import Check from 'lucide-react-native/icons/check';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import X from 'lucide-react-native/icons/x';
import {evaluateChlorine, getChlorineThreshold} from '../../../domain/chlorine';
import {WATER_FIELDS} from '../../../domain/waterReadings';

export const POINT_ICONS = {
  receiving: Cylinder,
  elevated: Droplets,
  tap_end: Droplet,
};

const VERDICT_STYLES = {
  pass: {tone: 'accent', icon: Check},
  fail: {tone: 'danger', icon: X},
  not_measured: {tone: 'neutral'},
};

/** Returns the props of the `Badge` for `reading`, which includes `contaminationRisk`. */
export function getVerdictBadge(reading, {t}) {
  if (reading.isNotApplicable) {
    return {tone: 'neutral', label: t('terms.verdict.not_applicable')};
  }
  if (reading.chlorineMgL !== null && !reading.chlorineType) {
    return {tone: 'neutral', label: t('jobs.water.noType')};
  }
  const verdict = evaluateChlorine(reading);
  return {
    ...VERDICT_STYLES[verdict],
    label: t(`terms.verdict.${verdict}`, {
      threshold: getChlorineThreshold(reading),
    }),
  };
}

export function describeChlorine({chlorineType, chlorineMgL}, {t}) {
  return (
    chlorineMgL !== null &&
    [
      chlorineType && t(`jobs.water.shortType.${chlorineType}`),
      `${chlorineMgL} mg/L`,
    ]
      .filter(Boolean)
      .join(' ')
  );
}

/** Returns `[{label, value}]` of the fields other than chlorine. A blank value is null. */
export function listWaterFacts(reading, {t}) {
  return WATER_FIELDS.slice(1).map(field => ({
    label: t(`terms.waterField.${field}`),
    value:
      typeof reading[field] === 'string'
        ? t(`terms.sensoryResult.${reading[field]}`)
        : reading[field],
  }));
}
