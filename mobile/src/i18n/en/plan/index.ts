import { checklist } from './checklist';
import { help } from './help';
import { pins, plan, resources } from './plan';
import { reminders } from './reminders';
import { tasks } from './tasks';

export const planStrings = { plan, checklist, resources, pins, tasks, reminders, help };
