import { FORMATS } from '../facets.js';

export const DAILY_REQUEST_LIMIT = 20;
export const MAX_GENERATED_MOTIONS = 10;

export const SIDE_LABELS = { Prop: 'Proposition', Opp: 'Opposition' };
export const GENERATION_FORMATS = FORMATS.filter((format) => format !== 'Other');

export const REPORT_REASON_LABELS = {
  Harmful: 'Offensive or harmful',
  Inaccurate: 'False or misleading',
  Unhelpful: 'Weak or off topic',
  Other: 'Something else',
};
