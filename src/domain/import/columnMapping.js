// A mapping is `{headerIndex, columns}`: the index of the header among the
// sheet's rows (-1 without one), and the column index of each mapped field.
import {normalizeSearchText} from '../searchText';

/** The header is expected among this many non-empty rows. */
export const MAX_HEADER_INDEX = 30;

// When two headers name one field, the earlier name in its list wins.
const HEADER_NAMES = {
  clientName:
    'client, client name, customer, customer name, 顧客名, 顧客, 顧客名称, お客様名, 得意先名, 得意先, 取引先名, 取引先',
  propertyName:
    'property, property name, building, building name, 物件名, 物件, 物件名称, 建物名, 建物名称, 建築物名, 建築物の名称, 施設名, 施設名称, 現場名, マンション名, ビル名',
  location:
    'location, address, 所在地, 物件所在地, 物件住所, 建物住所, 現場住所, 住所',
  tankName: 'tank name, tank, 水槽名, 貯水槽名, 水槽名称, 貯水槽の名称',
  kind: 'kind, tank kind, tank type, type, 水槽種別, 貯水槽種別, 水槽の種類, 貯水槽の種類, 水槽区分, 種別, 種類',
  material: 'material, 材質',
  capacityM3:
    'effective capacity, capacity, volume, 有効容量, 有効容量L, 水槽容量, 容量, 容量L',
  dimensions: 'dimensions, dimension, 寸法',
  lastCleanedOn:
    'last cleaned, last cleaned on, last cleaned date, last cleaning, last cleaning date, 前回清掃日, 最終清掃日, 前回清掃, 前回清掃年月日, 前回実施日, 前回作業日',
  contact: 'contact, phone, 連絡先, 電話番号, 電話, tel',
};

export const IMPORT_FIELDS = Object.keys(HEADER_NAMES);

// A note in brackets, a trailing unit, and punctuation.
const HEADER_DECORATIONS = /[([【].*?[)\]】]|m3$|[_.:*※-]/g;

const toHeaderKey = text =>
  normalizeSearchText(text).replace(HEADER_DECORATIONS, '');

const KNOWN_HEADERS = new Map(
  IMPORT_FIELDS.flatMap(field =>
    HEADER_NAMES[field]
      .split(', ')
      .map((name, rank) => [toHeaderKey(name), {field, rank}]),
  ),
);

/** Returns the indexes of the best-named columns of each recognized field. */
function findFieldColumns(headerCells) {
  const matches = {};
  headerCells.forEach((cell, index) => {
    const {field, rank} = KNOWN_HEADERS.get(toHeaderKey(cell)) ?? {};
    if (field && rank === matches[field]?.rank) {
      matches[field].indexes.push(index);
    } else if (field && rank < (matches[field]?.rank ?? Infinity)) {
      matches[field] = {rank, indexes: [index]};
    }
  });
  return Object.entries(matches).map(([field, {indexes}]) => ({
    field,
    indexes,
  }));
}

/**
 * Returns `{headerIndex, fieldCount, cellCount}` of the row that names the most
 * fields. Among equals it is the first wide row, since a title fills few cells.
 */
export function findHeader(rows) {
  const candidates = rows
    .slice(0, MAX_HEADER_INDEX)
    .map(({cells}, headerIndex) => ({
      headerIndex,
      fieldCount: findFieldColumns(cells).length,
      cellCount: cells.filter(Boolean).length,
    }));
  const maxCellCount = Math.max(...candidates.map(row => row.cellCount));
  const getScore = ({fieldCount, cellCount}) =>
    2 * fieldCount + Number(cellCount > maxCellCount / 2);
  return candidates.reduce((best, candidate) =>
    getScore(candidate) > getScore(best) ? candidate : best,
  );
}

export function getHeaderCells(rows, headerIndex) {
  return rows[headerIndex]?.cells ?? [];
}

/** A field whose header occurs twice stays unmapped, and is listed in `ambiguousFields`. */
export function proposeMapping(
  rows,
  headerIndex = findHeader(rows).headerIndex,
) {
  const matches = findFieldColumns(getHeaderCells(rows, headerIndex));
  return {
    headerIndex,
    columns: Object.fromEntries(
      matches
        .filter(({indexes}) => indexes.length === 1)
        .map(({field, indexes}) => [field, indexes[0]]),
    ),
    ambiguousFields: matches
      .filter(({indexes}) => indexes.length > 1)
      .map(({field}) => field),
  };
}

/** Returns a spreadsheet's name for a column: A to Z, then AA. */
function toColumnLetters(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : toColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** Returns `[{index, letters, header, example}]`, where a blank text is `''`. */
export function describeColumns(rows, headerIndex) {
  const headerCells = getHeaderCells(rows, headerIndex);
  const examples = headerCells.map(() => '');
  for (const {cells} of rows.slice(headerIndex + 1)) {
    cells.forEach((cell, index) => {
      examples[index] ||= cell;
    });
  }
  return examples.map((example, index) => ({
    index,
    letters: toColumnLetters(index),
    header: headerCells[index] ?? '',
    example,
  }));
}

/** Returns the described columns that hold data and belong to no field. */
export function findIgnoredColumns(rows, {headerIndex, columns}) {
  const mappedIndexes = Object.values(columns);
  return describeColumns(rows, headerIndex).filter(
    ({index, example}) => example !== '' && !mappedIndexes.includes(index),
  );
}

/** Whether the user must see the mapping, because a field may be under an unknown header. */
export function needsReview(rows, mapping) {
  const {columns} = mapping;
  const hasIgnoredColumn = findIgnoredColumns(rows, mapping).length > 0;
  return (
    columns.propertyName === undefined ||
    (hasIgnoredColumn && IMPORT_FIELDS.some(field => !(field in columns)))
  );
}
