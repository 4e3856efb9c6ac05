export { OtherPetsDueDoses } from './components/OtherPetsDueDoses';
export { DoubleDoseNotices } from './components/DoubleDoseNotices';
export { HomeTimeNote } from './components/HomeTimeNote';
export { TodaysDoses } from './components/TodaysDoses';
export { DoseHistoryScreen } from './screens/DoseHistoryScreen';
export { selectDoseReminders } from './selectors';
