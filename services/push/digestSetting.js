import { FORMATS } from '../../domain/facets.js';

export const DIGEST_SETTING = {
  key: 'push:setting',
  defaultValue: { isEnabled: false, formats: FORMATS },
  isValid: ({ formats }) => formats.length > 0 && formats.every((name) => FORMATS.includes(name)),
};
