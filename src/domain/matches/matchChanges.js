/**
 * One match, before and after a write.
 *
 * @typedef {object} MatchChange
 * @property {import('./match').Match} before
 * @property {import('./match').Match} after
 */

/** True while no later write has changed the events. False without a `change`. */
export const canRevert = (match, change) =>
  change?.after.events === match.events;

export const revertChange = (match, change) =>
  canRevert(match, change) ? { ...match, events: change.before.events } : match;
