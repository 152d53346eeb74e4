import {groupBy} from '../groupBy';
import {toMatchKey} from './matchKeys';

function addKeys(tank) {
  const {propertyId, kind, name, material, capacityM3, dimensions} = tank;
  return {
    tank,
    kind,
    nameKey: `${propertyId}\n${toMatchKey(name)}`,
    detailsKey: [material, capacityM3, dimensions].join('\n'),
  };
}

const getFullKey = each => `${each.kind}\n${each.nameKey}\n${each.detailsKey}`;

// From the closest match to the loosest. A candidate without a kind matches either kind.
const MATCH_PASSES = [
  {hasKind: true, getKey: getFullKey},
  {hasKind: true, getKey: each => `${each.kind}\n${each.nameKey}`},
  {hasKind: false, getKey: each => `${each.nameKey}\n${each.detailsKey}`},
  {hasKind: false, getKey: each => each.nameKey},
];

/** Unnamed tanks that are alike are two compartments, but a named one is a repeated row. */
function removeRepeats(candidates) {
  const groups = groupBy(candidates, each =>
    each.tank.name === null ? each : getFullKey(each),
  );
  return [...groups.values()].map(([first]) => first);
}

/**
 * Returns those of `candidateTanks` that are not among `existingTanks`. An
 * existing tank accounts for one candidate only.
 */
export function findNewTanks(candidateTanks, existingTanks) {
  const candidates = new Set(removeRepeats(candidateTanks.map(addKeys)));
  const unmatched = new Set(existingTanks.map(addKeys));
  for (const {hasKind, getKey} of MATCH_PASSES) {
    const pools = groupBy(unmatched, getKey);
    for (const candidate of candidates) {
      const isInPass = (candidate.kind !== null) === hasKind;
      const match = isInPass && pools.get(getKey(candidate))?.pop();
      if (match) {
        unmatched.delete(match);
        candidates.delete(candidate);
      }
    }
  }
  return [...candidates].map(({tank}) => tank);
}
