const path = require('node:path');

const {listFiles, readText} = require('../projectFiles');

function joinHunkLines(hunk, prefixPattern) {
  return hunk
    .split('\n')
    .filter(line => prefixPattern.test(line))
    .map(line => line.slice(1))
    .join('\n');
}

/** Returns `[{filePath, originalText, patchedText}]`, one entry per hunk. */
function parseHunks(patchText) {
  const fileSections = patchText.split(/^diff --git .*\n/m).slice(1);
  return fileSections.flatMap(section => {
    const [header, ...hunks] = section.split(/^@@ .*\n/m);
    const [, filePath] = /^\+\+\+ b\/(.*)$/m.exec(header);
    return hunks.map(hunk => ({
      filePath,
      originalText: joinHunkLines(hunk, /^[ -]/),
      patchedText: joinHunkLines(hunk, /^[ +]/),
    }));
  });
}

// At the start or end of a file, one form of a hunk contains the other, so the
// longer form decides.
function isHunkApplied({originalText, patchedText}, fileText) {
  return originalText.includes(patchedText)
    ? !fileText.includes(originalText)
    : fileText.includes(patchedText);
}

function checkPatches({projectDirectory}) {
  const patchDirectory = path.join(projectDirectory, 'patches');
  return listFiles(patchDirectory, /\.patch$/).flatMap(patchName =>
    parseHunks(readText(patchDirectory, patchName))
      .filter(
        hunk => !isHunkApplied(hunk, readText(projectDirectory, hunk.filePath)),
      )
      .map(({filePath}) => `${patchName} is not applied to ${filePath}.`),
  );
}

module.exports = {checkPatches};
