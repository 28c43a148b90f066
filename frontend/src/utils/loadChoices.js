import { MAX_LOAD_REF_LENGTH } from '../constants/documents';
import { normalizeLoadRef } from './typedValues';

/** Returns a load reference that the server accepts, or null if `text` has no letter or digit. */
export function cleanLoadRef(text) {
  const loadRef = (text ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_LOAD_REF_LENGTH)
    .trim();
  return normalizeLoadRef(loadRef) ? loadRef : null;
}

export function isSameLoad(loadRef, otherLoadRef) {
  return Boolean(loadRef && otherLoadRef) && normalizeLoadRef(loadRef) === normalizeLoadRef(otherLoadRef);
}

/** Whether a load's reference, broker or cities contain `q`, ignoring case, spaces and punctuation. */
export function matchesLoad({ loadRef, debtorName, origin, destination }, q) {
  const searchKey = normalizeLoadRef(q);
  return [loadRef, debtorName, origin, destination].some((text) => text && normalizeLoadRef(text).includes(searchKey));
}

/** Counts the phone's saved uploads as papers of their loads, and moves those loads to the front. */
export function mergeLoadChoices(serverLoads, uploads) {
  let loads = serverLoads;
  for (const { loadRef, type, uploadState } of uploads) {
    if (!loadRef || uploadState === 'editing') continue;

    const load = loads.find((candidate) => isSameLoad(candidate.loadRef, loadRef)) ?? { loadRef };
    const updatedLoad = {
      ...load,
      hasBol: type === 'bol' || load.hasBol,
      hasRateConfirmation: type === 'rate_confirmation' || load.hasRateConfirmation,
    };
    loads = [updatedLoad, ...loads.filter((other) => other !== load)];
  }
  return loads;
}

/** The paper that the server says a load lacks, or null. */
export function getMissingType({ hasBol, hasRateConfirmation }) {
  if (hasBol === false) return 'bol';
  return hasRateConfirmation === false ? 'rate_confirmation' : null;
}

/** Two loads to offer at a glance, those lacking a BOL first, preceded by `loadRef` if it is not among them. */
export function listSuggestedLoads(loads, loadRef) {
  const lacksBol = (load) => Number(load.hasBol === false);
  const suggestedLoads = [...loads].sort((a, b) => lacksBol(b) - lacksBol(a)).slice(0, 2);
  const isSelected = (load) => isSameLoad(load.loadRef, loadRef);
  if (!loadRef || suggestedLoads.some(isSelected)) return suggestedLoads;
  return [loads.find(isSelected) ?? { loadRef }, ...suggestedLoads];
}

/** "Omaha to Memphis" where the cities are known, and otherwise the broker or null. */
export function getLoadTitle({ origin, destination, debtorName }, t) {
  if (!origin || !destination) return debtorName ?? null;

  const removeState = (city) => city.split(',')[0];
  return t('documents.lane', { origin: removeState(origin), destination: removeState(destination) });
}
