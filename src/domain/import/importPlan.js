import {findNewTanks} from './findNewTanks';
import {toMatchKey} from './matchKeys';
import {createPropertyIndex} from './propertyIndex';

function toTankFields(row) {
  const {kind, material, capacityM3, dimensions, lastCleanedOn} = row;
  return {
    kind,
    name: row.tankName,
    material,
    capacityM3,
    dimensions,
    lastCleanedOn,
  };
}

export function hasTankData(row) {
  return Object.values(toTankFields(row)).some(value => value !== null);
}

function indexRegisters({clients, properties, tanks}) {
  const clientNames = new Map(clients.map(({id, name}) => [id, name]));
  const propertyIndex = createPropertyIndex();
  const indexedIds = new Map(
    properties.map(property => [
      property.id,
      propertyIndex.addProperty(clientNames.get(property.clientId), property)
        .id,
    ]),
  );
  return {
    clientsByKey: new Map(
      clients.map(client => [toMatchKey(client.name), client]),
    ),
    propertyIndex,
    existingTanks: tanks.map(tank => ({
      ...tank,
      propertyId: indexedIds.get(tank.propertyId),
    })),
  };
}

/**
 * Compares import rows with `registers` (`{clients, properties, tanks}`).
 * Returns `{records, newRows, existingRows}`, where `records` holds the records
 * to add by type. A new tank's `kind` is null when its row has none.
 */
export function planImport(rows, registers, createId) {
  const {clientsByKey, propertyIndex, existingTanks} =
    indexRegisters(registers);
  const newClients = new Map();
  const newProperties = new Map();
  const rowsByTank = new Map();
  const newRows = new Set();

  function resolveClientId({clientName}) {
    const key = toMatchKey(clientName);
    if (!clientsByKey.has(key)) {
      const client = {id: createId(), name: clientName, contact: null};
      clientsByKey.set(key, client);
      newClients.set(client.id, client);
    }
    return clientsByKey.get(key).id;
  }

  function addProperty(row) {
    const property = {
      id: createId(),
      clientId: resolveClientId(row),
      name: row.propertyName,
      location: null,
      contaminationRisk: false,
    };
    newProperties.set(property.id, property);
    newRows.add(row);
    return property;
  }

  for (const row of rows) {
    const property = propertyIndex.resolveProperty(row, () => addProperty(row));
    // A new record takes each detail from the first row that has it.
    if (newProperties.has(property.id)) {
      property.location ??= row.location;
    }
    if (newClients.has(property.clientId)) {
      newClients.get(property.clientId).contact ??= row.contact;
    }
    if (hasTankData(row)) {
      rowsByTank.set({propertyId: property.id, ...toTankFields(row)}, row);
    }
  }

  const newTanks = findNewTanks([...rowsByTank.keys()], existingTanks);
  newTanks.forEach(tank => newRows.add(rowsByTank.get(tank)));
  return {
    records: {
      client: [...newClients.values()],
      property: [...newProperties.values()],
      tank: newTanks.map(tank => ({...tank, id: createId()})),
    },
    newRows: rows.filter(row => newRows.has(row)),
    existingRows: rows.filter(row => !newRows.has(row)),
  };
}
