const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#x27;' };

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ESCAPES[character]);
}

export function renderPage(tournament, title, body) {
  const fullTitle = escapeHtml(`${tournament.slug} | ${title}`);
  return `<!doctype html><html><head><title>${fullTitle}</title></head><body>${body}</body></html>`;
}

function renderLink(tournament, path, text) {
  return `<p><a class="list-group-item" href="/${tournament.slug}/${path}">${escapeHtml(text)}</a></p>`;
}

export function renderHomePage(tournament, paths) {
  const links = paths.map((path) => renderLink(tournament, path, path));
  return renderPage(tournament, `Welcome to ${tournament.name}`, links.join(''));
}

export function renderResultsIndex(tournament) {
  const links = tournament.rounds
    .filter((round) => round.isResultPublic)
    .map(({ sequence, name }) =>
      renderLink(tournament, `results/round/${sequence}/`, `Results for ${name}`),
    );
  return renderPage(tournament, 'Results', links.join(''));
}

function renderMotion({ text, infoslide }) {
  const paragraphs = infoslide?.split('\n\n').map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  const modal = paragraphs
    ? `<div class="modal"><div class="modal-body lead">${paragraphs.join('')}</div></div>`
    : '';
  return `<li class="list-group-item"><div class="lead">${escapeHtml(text)}</div>${modal}</li>`;
}

export function renderMotionsPage(tournament) {
  const cards = tournament.rounds.toReversed().map(
    (round) => `<div class="card"><div class="list-group">
      <div class="list-group-item"><h4 class="card-title">${escapeHtml(round.name)}</h4></div>
      ${round.isMotionReleased ? round.motions.map(renderMotion).join('') : ''}
    </div></div>`,
  );
  return renderPage(tournament, 'Motions', cards.join(''));
}

/** As on a real site, the response includes motions that are not released. */
export function listApiRounds(tournament) {
  return tournament.rounds.map((round) => ({
    seq: round.sequence,
    name: round.name,
    abbreviation: round.abbreviation,
    stage: round.isOutround ? 'E' : 'P',
    completed: round.isResultPublic,
    break_category: round.isOutround ? 'break-categories/1' : null,
    starts_at: tournament.date && `${tournament.date}T09:00:00Z`,
    motions: round.motions,
  }));
}

export function listApiBreakCategories({ sideLabels }) {
  return [{ url: 'break-categories/1', name: 'Open', break_size: sideLabels.length * 2 }];
}
