export * from './aliases';
export * from './buildPlayHistory';
export {
  getMonthIndex,
  getMonthTotals,
  listHistoryMonths,
  MONTHS_PER_YEAR,
  type HistoryFilter,
} from './months';
export { compareNames } from './ordering';
export { findPerson, listPeople, rankPartners, type PersonTotals } from './people';
export * from './personStats';
export * from './playedCourts';
export * from './rangeStats';
export * from './rankings';
export { findSameOutingEntry } from './sameOuting';
export { countSets, getWinPercentage } from './setRecords';
export * from './types';
