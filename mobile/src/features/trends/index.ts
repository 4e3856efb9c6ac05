export { StatusCounts } from './components/StatusCounts';
export { NoteSearchScreen } from './screens/NoteSearchScreen';
export { TrendsScreen } from './screens/TrendsScreen';
export { buildMarkLegend, describeBasis, describeWeek, getWeeksTitle } from './wording';
export type { TextContext } from './wording';
