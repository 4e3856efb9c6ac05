import { checklist } from './checklist';
import { help } from './help';
import { pins, plan, resources } from './plan';

export const planStrings = { plan, checklist, resources, pins, help };
