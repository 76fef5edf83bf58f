import { FORMATS } from '../../../domain/facets.js';
import { countNewMotions, findNewMotionIds } from '../../models/library/newMotions.js';
import { loadPage } from '../loadPage.js';

/** Without `after`, the digest is empty and gives the version to start from. */
export async function getDigest({ pool }, { after = null, format: formats = FORMATS }) {
  const counts = await countNewMotions(pool, { after, formats });
  return { after: after ?? counts.until, ...counts };
}

export function listNewMotions({ pool, library }, query) {
  const { after, until, format: formats = FORMATS, page = 1 } = query;
  const getMotion = (id) => library.getCatalogue().getMotion(id);
  return loadPage(page, async (range) => {
    const { ids, total } = await findNewMotionIds(pool, { after, until, formats }, range);
    // The catalogue lags a commit by one poll and one rebuild.
    if (!ids.every(getMotion)) await library.refresh();
    return { items: ids.map(getMotion).filter(Boolean), total };
  });
}
