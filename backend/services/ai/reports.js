import { DAY_SECONDS } from '../../../domain/timeUnits.js';
import { createNotFoundError } from '../../errors/apiError.js';
import { findVisibleSet } from '../../models/ai/argumentSets.js';
import { findGeneratedMotion } from '../../models/ai/generatedMotions.js';
import { saveReport } from '../../models/ai/reports.js';
import { consumeRateLimit } from '../rateLimits.js';

const REPORT_LIMIT = {
  name: 'ai_report',
  points: 50,
  durationSeconds: DAY_SECONDS,
  message: "You've sent a lot of reports today. Please try again tomorrow.",
};

async function findOutput(pool, outputId, userId) {
  const motion = await findGeneratedMotion(pool, outputId, userId);
  if (motion) return { motionText: motion.text, infoslide: motion.infoslide };
  return findVisibleSet(pool, outputId, userId);
}

export async function reportOutput(pool, userId, report) {
  const output = await findOutput(pool, report.outputId, userId);
  if (!output) throw createNotFoundError('AI output');
  await consumeRateLimit(pool, REPORT_LIMIT, userId);
  await saveReport(pool, { ...report, userId, output });
}
