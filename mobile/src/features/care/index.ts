export { CareShortcuts } from './components/CareShortcuts';
export { TodaysCare } from './components/TodaysCare';
