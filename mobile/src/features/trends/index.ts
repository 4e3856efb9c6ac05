export { StatusCounts } from './components/StatusCounts';
export { NoteSearchScreen } from './screens/NoteSearchScreen';
export { TrendsScreen } from './screens/TrendsScreen';
export { describeBasis, describeMark, describeWeek } from './wording';
export type { Voice } from './wording';
