import { isGeneratedMotionId } from '../../../domain/ai/generatedMotions.js';
import { createNotFoundError } from '../../errors/apiError.js';
import {
  countGeneratedMotions,
  findGeneratedMotion,
  listGeneratedMotions,
} from '../../models/ai/generatedMotions.js';
import { loadPage } from '../loadPage.js';

/** Gives each of `motions` a `closeMatch`: the library motion that it resembles, or null. */
export async function addCloseMatches({ library }, motions) {
  const { items } = await library.getCatalogue().checkDrafts(motions.map((motion) => motion.text));
  return motions.map((motion, index) => {
    const { verdict, matches } = items[index];
    return { ...motion, closeMatch: verdict === 'new' ? null : matches[0] };
  });
}

export function getHistoryPage(pool, userId, page) {
  return loadPage(page, async (range) => {
    const [items, total] = await Promise.all([
      listGeneratedMotions(pool, userId, range),
      countGeneratedMotions(pool, userId),
    ]);
    return { items, total };
  });
}

export async function getGeneratedMotion(dependencies, userId, motionId) {
  const motion =
    isGeneratedMotionId(motionId) &&
    (await findGeneratedMotion(dependencies.pool, motionId, userId));
  if (!motion) throw createNotFoundError('motion');
  const [checkedMotion] = await addCloseMatches(dependencies, [motion]);
  return checkedMotion;
}
