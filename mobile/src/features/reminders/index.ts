export { DeliveryNotice } from './components/DeliveryNotice';
export { DueReminders } from './components/DueReminders';
export { ReminderScheduler } from './components/ReminderScheduler';
export { ReminderSettings } from './components/ReminderSettings';
export { useDelivery } from './hooks/useDelivery';
