/** Adds a match at Sustained, and opens the Coach from her page. */
exports.openMatchCoach = async (app, nickname) => {
  await app.openTab('Log');
  await app.pressControl('Add a match');
  await app.fillField('Nickname', nickname);
  await app.pressControl('Already talking, or matched earlier?');
  await app.pressControl('Sustained', 'radio');
  await app.pressControl('Add match');
  await app.waitForSheetClosed();
  await app.pressControl(new RegExp(`^${nickname}`));
  await app.pressControl(/Get an angle from the AI Coach/);
};
