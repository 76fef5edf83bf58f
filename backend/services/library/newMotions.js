import { PAGE_SIZE } from '../../../domain/catalogue/limits.js';
import { FORMATS } from '../../../domain/facets.js';
import { countNewMotions, findNewMotionIds } from '../../models/library/newMotions.js';

/** Without `after`, the digest is empty and gives the version to start from. */
export async function getDigest({ pool }, { after = null, format: formats = FORMATS }) {
  const counts = await countNewMotions(pool, { after, formats });
  return { after: after ?? counts.until, ...counts };
}

export async function listNewMotions({ pool, library }, query) {
  const { after, until, format: formats = FORMATS, page = 1 } = query;
  const { ids, total } = await findNewMotionIds(pool, { after, until, formats, page });
  const getMotion = (id) => library.getCatalogue().getMotion(id);
  // The catalogue lags a commit by one poll and one rebuild.
  if (!ids.every(getMotion)) await library.refresh();
  return { items: ids.map(getMotion).filter(Boolean), total, page, size: PAGE_SIZE };
}
