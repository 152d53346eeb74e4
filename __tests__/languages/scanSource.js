import fs from 'node:fs';
import path from 'node:path';
import {parseSync, traverse} from '@babel/core';
import {NAMESPACES} from './translations';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const TRANSLATION_FILE = /^languages.(en|ja)\b/;
const KEY_PATTERN = new RegExp(`^(${NAMESPACES.join('|')})\\.[\\w.]*$`);
const TRANSLATE_FUNCTIONS = ['t', 'translate'];

function parseSourceFiles() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js') && !TRANSLATION_FILE.test(name))
    .map(name =>
      parseSync(fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'), {
        configFile: false,
        parserOpts: {plugins: ['jsx']},
      }),
    );
}

/** Whether the expression is the first argument of `t`, or a branch of that argument. */
function isTranslatedExpression({key, listKey, parent, parentPath}) {
  if (['consequent', 'alternate'].includes(key)) {
    return isTranslatedExpression(parentPath);
  }
  const callee = parent.callee?.property ?? parent.callee;
  return (
    listKey === 'arguments' &&
    key === 0 &&
    TRANSLATE_FUNCTIONS.includes(callee.name)
  );
}

/**
 * Collects from src/: `keys` of a text or a group of texts, `templates` as patterns with a
 * group for each expression, `errorCodes` of each `new AppError`, and `values`,
 * the string literals and object keys that an expression can evaluate to.
 */
export function scanSource() {
  const keys = new Set();
  const templates = [];
  const errorCodes = new Set();
  const values = new Set();
  const visitor = {
    StringLiteral(nodePath) {
      const {value} = nodePath.node;
      values.add(value);
      if (isTranslatedExpression(nodePath) || KEY_PATTERN.test(value)) {
        keys.add(value);
      }
    },
    TemplateLiteral(nodePath) {
      const parts = nodePath.node.quasis.map(({value}) => value.cooked);
      if (KEY_PATTERN.test(parts.join(''))) {
        const source = parts.join('(\\w+)').replaceAll('.', '\\.');
        templates.push(new RegExp(`^${source}(?:$|\\.)`));
      }
    },
    'ObjectProperty|ObjectMethod'({node, parent}) {
      if (parent.type === 'ObjectExpression') {
        values.add(node.key.name);
      }
    },
    NewExpression({node}) {
      if (node.callee.name === 'AppError' && node.arguments[0].value) {
        errorCodes.add(node.arguments[0].value);
      }
    },
  };
  parseSourceFiles().forEach(file => traverse(file, visitor));
  return {keys, templates, errorCodes, values};
}
