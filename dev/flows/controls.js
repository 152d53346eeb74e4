/** Taps the control whose whole accessible name is `name`, or matches it if it is a RegExp. */
export function tapControl({page}, role, name) {
  return page.getByRole(role, {name, exact: true}).click();
}

export function tapButton(session, key, values) {
  return tapControl(session, 'button', session.t(key, values));
}

/** Taps the row or field whose accessible name contains `text`. */
export function tapRow({page}, text, role = 'button') {
  return page.getByRole(role, {name: text}).click();
}

export function waitForText({page}, text) {
  return page.getByText(text, {exact: true}).filter({visible: true}).waitFor();
}
