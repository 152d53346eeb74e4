import {selectLimitedCounts} from '../../database/recordCounts';
import {AppError} from '../../domain/AppError';
import {findExceededTypes, getLimits} from '../../domain/limits';

/** The one place that enforces the free limits. */
export function createLimitService({database}) {
  let limits = getLimits({isPro: false, hasSubscribed: false});

  return {
    setEntitlement(entitlement) {
      limits = getLimits(entitlement);
    },

    getCounts: () => selectLimitedCounts(database),

    isAtLimit: async type =>
      type in limits &&
      (await selectLimitedCounts(database))[type] >= limits[type],

    /** Runs `work(transaction)`, and rolls it back if it raises a count past its limit. */
    runLimitedTransaction: work =>
      database.runTransaction(async transaction => {
        const initialCounts = await selectLimitedCounts(transaction);
        const result = await work(transaction);
        const counts = await selectLimitedCounts(transaction);
        const [type] = findExceededTypes(limits, initialCounts, counts);
        if (type) {
          throw new AppError('limit_reached', {type, limit: limits[type]});
        }
        return result;
      }),
  };
}
