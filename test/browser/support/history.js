/** Opens History on a phone that holds `entries`, as test/support/studied.js makes them. */
export async function openHistory({ app, page }, entries) {
  await app.open();
  await page.evaluate((given) => window.deskreel.services.repository.saveMany(given), entries);
  await app.relaunch();
  await app.tab('History');
}

/** Types a time such as "14:05" into the form's field of that label. */
export async function typeTime(app, label, time) {
  const [hour, minute] = time.split(':');
  await app.field(`${label}: hour`).fill(hour);
  await app.field(`${label}: minute`).fill(minute);
}
