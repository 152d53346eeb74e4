/** Lists one level of `directory`. A missing directory has no entries. */
export async function listChildren(fileSystem, directory) {
  return (await fileSystem.exists(directory))
    ? fileSystem.listDirectory(directory)
    : [];
}

/** Resolves `[{path, byteSize}]` of every file under `directory`, with relative paths. */
export async function listFiles(fileSystem, directory, prefix = '') {
  const groups = [];
  for (const {name, isDirectory, byteSize} of await listChildren(
    fileSystem,
    directory,
  )) {
    groups.push(
      isDirectory
        ? await listFiles(
            fileSystem,
            `${directory}/${name}`,
            `${prefix}${name}/`,
          )
        : [{path: prefix + name, byteSize}],
    );
  }
  return groups.flat();
}

export function indexByteSizes(files) {
  return new Map(files.map(({path, byteSize}) => [path, byteSize]));
}

export function sumByteSizes(files) {
  return files.reduce((sum, file) => sum + file.byteSize, 0);
}
