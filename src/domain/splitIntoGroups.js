export function splitIntoGroups(items, groupSize) {
  return Array.from({length: Math.ceil(items.length / groupSize)}, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}
