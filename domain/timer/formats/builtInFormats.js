import { FORMAT_LABELS } from '../../facets.js';
import {
  AMERICAN_SLOTS,
  ASIANS_SLOTS,
  AUSTRALS_SLOTS,
  createBpSlots,
  createCpSlots,
  createSplitCpSlots,
  createWorldSchoolsSlots,
  EASTERS_SLOTS,
} from './speakingOrders.js';

/** `family` is the library's format facet. Devices store ids, so an id never changes. */
function createFormat(id, name, family, prepMinutes, slots) {
  return { id, name, family, prepSeconds: prepMinutes * 60, slots };
}

function createDefaultFormat(family, prepMinutes, slots) {
  return createFormat(family, FORMAT_LABELS[family], family, prepMinutes, slots);
}

export const DEFAULT_FORMATS = [
  createDefaultFormat('BP', 15, createBpSlots(7)),
  createDefaultFormat('AsiansAustrals', 30, ASIANS_SLOTS),
  createDefaultFormat('WorldSchools', 60, createWorldSchoolsSlots(8)),
  createDefaultFormat('CP', 0, createCpSlots()),
];

export const PRESET_FORMATS = [
  createFormat('bp-5', 'BP, 5 minutes', 'BP', 15, createBpSlots(5)),
  createFormat('bp-6', 'BP, 6 minutes', 'BP', 15, createBpSlots(6)),
  createFormat('australs', 'Australs', 'AsiansAustrals', 30, AUSTRALS_SLOTS),
  createFormat('easters', 'Australian Easters', 'AsiansAustrals', 30, EASTERS_SLOTS),
  createFormat('uadc', 'UADC', 'AsiansAustrals', 30, ASIANS_SLOTS),
  createFormat(
    'schools-short',
    'Short World Schools',
    'WorldSchools',
    15,
    createWorldSchoolsSlots(4),
  ),
  createFormat(
    'cp-university',
    'University CP',
    'CP',
    0,
    createCpSlots({ leaderRebuttalMinutes: 3 }),
  ),
  createFormat(
    'cp-university-pmre',
    'University CP with PMRE',
    'CP',
    0,
    createCpSlots({ leaderRebuttalMinutes: 3, hasPmre: true }),
  ),
  createFormat('cp-split', 'CP, split rebuttal', 'CP', 0, createSplitCpSlots()),
  createFormat(
    'cp-split-pmre',
    'CP, split rebuttal with PMRE',
    'CP',
    0,
    createSplitCpSlots({ hasPmre: true }),
  ),
  createFormat('american', 'American Parliamentary', 'Other', 0, AMERICAN_SLOTS),
];
