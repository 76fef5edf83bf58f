import express from 'express';
import { startHttpServer } from '../../../../backend/httpServer.js';
import {
  listApiBreakCategories,
  listApiRounds,
  renderHomePage,
  renderMotionsPage,
  renderResultsIndex,
} from './renderPages.js';
import {
  renderInstitutionList,
  renderRoundResults,
  renderSpeakerTab,
  renderTeamTab,
} from './renderTables.js';

const RENDERERS_BY_PATH = {
  'motions/': renderMotionsPage,
  'results/': renderResultsIndex,
  'tab/speaker/': renderSpeakerTab,
  'tab/team/': renderTeamTab,
  'participants/institutions/': renderInstitutionList,
};

function createTournamentRouter(tournaments) {
  const router = express.Router();
  function addPage(path, render) {
    router.get(path, (request, response) => {
      const tournament = tournaments.find(({ slug }) => slug === request.params.slug);
      const body = tournament && render(tournament, request.params);
      if (body) response.send(body);
      else response.sendStatus(tournament ? 403 : 404);
    });
  }

  router.get('/api/v1/tournaments', (request, response) => {
    response.json(tournaments.map(({ name, slug }) => ({ name, slug })));
  });
  addPage('/api/v1/tournaments/:slug/rounds', listApiRounds);
  addPage('/api/v1/tournaments/:slug/break-categories', listApiBreakCategories);
  addPage('/:slug/', (tournament) => renderHomePage(tournament, Object.keys(RENDERERS_BY_PATH)));
  for (const [path, render] of Object.entries(RENDERERS_BY_PATH)) addPage(`/:slug/${path}`, render);
  addPage('/:slug/results/round/:sequence/', (tournament, { sequence }) => {
    const round = tournament.rounds[sequence - 1];
    return round?.isResultPublic && renderRoundResults(tournament, round);
  });
  return router;
}

/**
 * Serves `tournaments` as a Tabbycat site on loopback. A test may add to `tournaments`, and replace
 * a response with `handlersByPath.set(path, expressHandler)`.
 */
export async function startTabSite(tournaments = [], port = 0) {
  const handlersByPath = new Map();
  const requestedPaths = [];
  const app = express()
    .use((request, response, next) => {
      requestedPaths.push(request.url);
      const handleRequest = handlersByPath.get(request.path);
      return handleRequest ? handleRequest(request, response, next) : next();
    })
    .use(createTournamentRouter(tournaments));
  const server = await startHttpServer(app, { port, host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${server.port}`;
  const getTabUrl = ({ slug }) => `${origin}/${slug}/`;
  return { origin, tournaments, handlersByPath, requestedPaths, getTabUrl, close: server.close };
}
