const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');
const plist = require('plist');

const {readText} = require('../projectFiles');

/** Throws, naming `source`, when `text` is not well-formed. */
function parseXml(text, source) {
  try {
    const parser = new DOMParser({onError: onWarningStopParsing});
    return parser.parseFromString(text, 'text/xml');
  } catch (error) {
    throw new Error(`${source} is not well-formed XML: ${error.message}`);
  }
}

function readXml(filePath) {
  return parseXml(readText(filePath), filePath);
}

function readPlist(filePath) {
  // plist.parse alone tolerates malformed XML.
  readXml(filePath);
  return plist.parse(readText(filePath));
}

/** Returns the first capture group of each match of a global `pattern`. */
function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

module.exports = {findCaptures, parseXml, readPlist, readXml};
