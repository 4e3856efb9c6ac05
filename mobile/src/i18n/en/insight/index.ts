import { report } from './report';
import { trends } from './trends';

export const insightStrings = { trends, report };
