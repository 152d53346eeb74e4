import {selectFirm, upsertFirm} from '../../database/firm';
import {FIRM_SCHEMA} from '../../domain/registerSchemas';
import {parseInput} from '../../domain/validation';

export function createFirmService({database}) {
  return {
    getFirm: () => selectFirm(database),

    saveFirm: fields =>
      database.runTransaction(async transaction => {
        const firm = await selectFirm(transaction);
        await upsertFirm(transaction, {
          ...firm,
          ...parseInput(FIRM_SCHEMA, fields),
        });
      }),
  };
}
