import {AppError} from '../AppError';
import {TANK_KINDS} from '../enums';
import {parseDecimal} from '../numbers';
import {REGISTER_SCHEMAS} from '../registerSchemas';
import {createTextSchema, parseInput} from '../validation';
import {parseSpreadsheetDate} from './spreadsheetDates';

const TEXT_SCHEMA = createTextSchema();
const FORMULA_ERROR_PATTERN =
  /^#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|#{2,})$/i;
// What people type for "no value": in any cell, and where a kind, number or date belongs.
const DASH_PATTERN = /^[-‐−–—―─ー－ｰ]+$/;
const PLACEHOLDER_PATTERN =
  /^(\?+|n\/?a|none|null|unknown|なし|無し|不明|未定|未実施|未清掃)$/;

const KIND_PATTERNS = {
  receiving: /受水|^受$|receiving/,
  elevated: /高置|高架|^高$|elevated/,
};

const AMOUNT_PATTERN = /^([\d.,-]+(?:e[+-]\d+)?)\s*(\S*)$/;
const SCIENTIFIC_PATTERN = /^\d(\.\d+)?e[+-]\d+$/;
const THOUSANDS_PATTERN = /^\d{1,3}(,\d{3})+(\.\d+)?$/;
// A tonne of water is a cubic metre.
const CUBIC_METRE_PATTERN = /^(m\^?3|立米|立方メートル|t|トン|kl)$/;
const LITRE_PATTERN = /^(l|litres?|liters?|リットル)$/;
const HEADER_UNIT_PATTERN = /([a-z]+|リットル)\s*([)\]】]|$)/;

const normalizeValue = text => text.normalize('NFKC').toLowerCase().trim();

function findTankKinds(text) {
  return TANK_KINDS.filter(kind => KIND_PATTERNS[kind].test(text));
}

/** Returns the kind that a tank's name states, as in 高架水槽2号, or null. */
export function findKindInName(tankName) {
  const kinds = findTankKinds(normalizeValue(tankName ?? ''));
  return kinds.length === 1 ? kinds[0] : null;
}

function parseKind(text) {
  const kinds = findTankKinds(text);
  if (kinds.length !== 1) {
    throw new AppError('unknown_kind');
  }
  return kinds[0];
}

function parseAmount(text, isLitres) {
  if (SCIENTIFIC_PATTERN.test(text)) {
    return Number(text);
  }
  // "1,200" may be 1.2 m³, but no tank holds 1.2 litres.
  const hasThousandsSeparator =
    THOUSANDS_PATTERN.test(text) && (isLitres || text.includes('.'));
  return parseDecimal(hasThousandsSeparator ? text.replaceAll(',', '') : text);
}

/** A number without a unit takes that of its header. */
function parseCapacity(text, {header}) {
  const [, amountText, unit] = AMOUNT_PATTERN.exec(text) ?? [];
  const headerUnit = HEADER_UNIT_PATTERN.exec(normalizeValue(header))?.[1];
  const isLitres = LITRE_PATTERN.test(unit || headerUnit || '');
  const isKnownUnit = !unit || isLitres || CUBIC_METRE_PATTERN.test(unit);
  const amount = amountText ? parseAmount(amountText, isLitres) : NaN;
  if (Number.isNaN(amount) || !isKnownUnit) {
    throw new AppError('unreadable_capacity');
  }
  return parseInput(
    REGISTER_SCHEMAS.tank.entries.capacityM3,
    isLitres ? amount / 1000 : amount,
  );
}

function parseLastCleanedDate(text, {today}) {
  const date = parseSpreadsheetDate(text);
  if (date > today) {
    throw new AppError('date_in_future');
  }
  return date;
}

const VALUE_PARSERS = {
  kind: parseKind,
  capacityM3: parseCapacity,
  lastCleanedOn: parseLastCleanedDate,
};

/**
 * Returns the value of `field` in the cell `text`, null for a blank, or throws
 * an `AppError`. `context` is `{header, today}`.
 */
export function parseCell(field, text, context) {
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new AppError('formula_error');
  }
  // The length limit also bounds the time that the patterns take.
  const value = DASH_PATTERN.test(text) ? null : parseInput(TEXT_SCHEMA, text);
  if (value === null && field === 'propertyName') {
    throw new AppError('missing_property');
  }
  if (value === null || !(field in VALUE_PARSERS)) {
    return value;
  }
  const normalizedText = normalizeValue(value);
  return PLACEHOLDER_PATTERN.test(normalizedText)
    ? null
    : VALUE_PARSERS[field](normalizedText, context);
}
