const MAX_PARAMETER_COUNT = 999;

const LITERAL_OR_COMMENT =
  /'(?:[^']|'')*'|"(?:[^"]|"")*"|`[^`]*`|--[^\n]*|\/\*[\s\S]*?\*\//g;

const SYNTAX_AFTER_3_28 = [
  /\bRETURNING\b/i,
  /^ALTER\s+TABLE\s+\S+\s+DROP\b/i,
  /\bNULLS\s+(FIRST|LAST)\b/i,
  /(?<=(\)|ROWID\s*,)\s*)STRICT\b/i,
  /\bGENERATED\s+ALWAYS\b|\)\s*(STORED|VIRTUAL)\b/i,
  /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  /\bIS\s+(NOT\s+)?DISTINCT\s+FROM\b/i,
  /\bMATERIALIZED\b/i,
  /\bFILTER\s*\(/i,
  /\bsqlite_schema\b|\b(pragma_)?table_list\b/i,
  /->>?/,
  /\bjsonb?(_\w+)?\s*\(/i,
  /\b(iif|unixepoch|timediff|format|concat|concat_ws|string_agg|unhex|octet_length)\s*\(/i,
  /\b(ceil|ceiling|floor|trunc|sign|mod|pow|power|sqrt|exp|ln|log)\s*\(/i,
];

// These patterns apply to the statement without its parenthesized parts.
const TOP_LEVEL_SYNTAX_AFTER_3_28 = [
  /^UPDATE\b[\s\S]*\bFROM\b/i,
  /\bON\s+CONFLICT\s+DO\s+UPDATE\b/i,
];

function removeParenthesizedParts(code) {
  const reducedCode = code.replace(/\([^()]*\)/g, ' # ');
  return reducedCode === code ? code : removeParenthesizedParts(reducedCode);
}

function findNewerSyntax(code, topLevelCode) {
  const match = [
    ...SYNTAX_AFTER_3_28.map(pattern => code.match(pattern)),
    ...TOP_LEVEL_SYNTAX_AFTER_3_28.map(pattern => topLevelCode.match(pattern)),
  ].find(Boolean);
  return match && `SQLite 3.28 lacks "${match[0]}"`;
}

function findStructureError(sql, code, topLevelCode) {
  const isTrigger = /^CREATE\s+(TEMP\w*\s+)?TRIGGER\b/i.test(code);
  if ((isTrigger ? /;\s*END\s*;\s*\S/i : /;\s*\S/).test(code)) {
    return 'A call runs one statement only';
  }
  if (/^(SAVEPOINT|RELEASE)\b|^ROLLBACK\b.*\bTO\b/i.test(code)) {
    return 'Savepoints are unavailable on Android';
  }
  if (/^(BEGIN|COMMIT|ROLLBACK)\s*;/i.test(code)) {
    return 'Android requires BEGIN, COMMIT and ROLLBACK without a semicolon';
  }
  const isWrite =
    /^(INSERT|UPDATE|DELETE|REPLACE)\b|^WITH\b[\s\S]*\b(INSERT|UPDATE|DELETE)\b/i.test(
      topLevelCode,
    );
  if (isWrite && !isWriteStatement(sql)) {
    return 'A write must start with INSERT, UPDATE or DELETE';
  }
  return null;
}

function findParameterError(code, parameters) {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    return `Parameter count ${parameters.length} exceeds ${MAX_PARAMETER_COUNT}`;
  }
  const invalidIndex = parameters.findIndex(
    value =>
      value !== null && typeof value !== 'string' && !Number.isFinite(value),
  );
  if (invalidIndex !== -1) {
    return `Parameter at index ${invalidIndex} is ${parameters[invalidIndex]}; expected a string, a finite number or null`;
  }
  const placeholderCount = (code.match(/\?\d*/g) ?? []).reduce(
    (count, placeholder) =>
      Math.max(count, Number(placeholder.slice(1)) || count + 1),
    0,
  );
  return placeholderCount === parameters.length
    ? null
    : `Expected ${placeholderCount} parameters, received ${parameters.length}`;
}

export function isWriteStatement(sql) {
  return /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
}

/** Throws for a statement that libsql accepts but that would fail on a phone. */
export function assertPortableStatement(sql, parameters) {
  const code = sql
    .replace(LITERAL_OR_COMMENT, text => (/^[-/]/.test(text) ? ' ' : '#'))
    .trim();
  const topLevelCode = removeParenthesizedParts(code);
  const message =
    findNewerSyntax(code, topLevelCode) ??
    findStructureError(sql, code, topLevelCode) ??
    findParameterError(code, parameters);
  if (message) {
    throw new Error(`${message}: ${sql}`);
  }
}
