import { Router } from 'express';
import { pageQuerySchema } from '../../domain/schemas/library.js';
import {
  approvalSchema,
  rejectionSchema,
  submissionSchema,
} from '../../domain/schemas/submissions.js';
import { requireModerator, requireUser } from '../middleware/authentication.js';
import { parseInput, parseJsonBody, parseNumericId } from '../middleware/input.js';
import { findPreviewSummaries } from '../models/tabs/previews.js';
import { findUserSubmissions } from '../models/tabs/submissions.js';
import { loadPage } from '../services/loadPage.js';
import { approveReview, getReview, rejectReview } from '../services/tabs/reviews.js';
import { submitTab } from '../services/tabs/submitTab.js';

function loadRequestedPage(request, findItems) {
  return loadPage(parseInput(pageQuerySchema, request.query).page, findItems);
}

function parseReviewId(request) {
  return parseNumericId(request.params.id, 'review');
}

export function createSubmissionRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();
  const userOnly = requireUser(dependencies);
  const moderatorOnly = requireModerator(dependencies);

  router.post('/submissions', userOnly, parseJsonBody(), async (request, response) => {
    const input = parseInput(submissionSchema, request.body);
    response.status(201).json(await submitTab(dependencies, request.user.id, input));
  });

  router.get('/submissions', userOnly, async (request, response) => {
    const findItems = (range) => findUserSubmissions(pool, request.user.id, range);
    response.json(await loadRequestedPage(request, findItems));
  });

  router.get('/tab-reviews', moderatorOnly, async (request, response) => {
    response.json(await loadRequestedPage(request, (range) => findPreviewSummaries(pool, range)));
  });

  router.get('/tab-reviews/:id', moderatorOnly, async (request, response) => {
    response.json(await getReview(pool, parseReviewId(request)));
  });

  router.post(
    '/tab-reviews/:id/approve',
    moderatorOnly,
    parseJsonBody(),
    async (request, response) => {
      const details = parseInput(approvalSchema, request.body);
      response.json(await approveReview(pool, parseReviewId(request), details));
    },
  );

  router.post(
    '/tab-reviews/:id/reject',
    moderatorOnly,
    parseJsonBody(),
    async (request, response) => {
      const { reason } = parseInput(rejectionSchema, request.body);
      await rejectReview(pool, parseReviewId(request), reason);
      response.status(204).end();
    },
  );

  return router;
}
