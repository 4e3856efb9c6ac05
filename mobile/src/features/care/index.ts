export { DoubleDoseNotices, OtherPetsDueDoses } from '@/features/doses';

export { CareShortcuts } from './components/CareShortcuts';
export { TodaysCare } from './components/TodaysCare';
