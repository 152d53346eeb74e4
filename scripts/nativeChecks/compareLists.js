/** Returns one problem per value that only one of the lists holds. */
function compareLists(description, actualValues, expectedValues) {
  const subtractList = (values, excludedValues) =>
    [...new Set(values)].filter(value => !excludedValues.includes(value));
  return [
    ...subtractList(expectedValues, actualValues).map(
      value => `${description}: ${value} is missing.`,
    ),
    ...subtractList(actualValues, expectedValues).map(
      value => `${description}: ${value} is unexpected.`,
    ),
  ];
}

module.exports = {compareLists};
