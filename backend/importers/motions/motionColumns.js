import { buildAliases } from '../files/columns.js';

// Best header first. Where a header could name several fields, tableRecords.js looks at its cells.
const HEADERS_BY_FIELD = {
  motion: `motion, motion text, motions, debate motion, motion wording, motion title, motion name,
    full motion, resolution, resolutions, debate topic, moot, moción, moção, mosi, 論題, 辩题,
    content, text, title, topic, statement, question, proposition`,
  infoslide: `infoslide, infoslides, infoslide text, information slide, motion infoslide, slide,
    info, information, context slide, context, background, factsheet, description, text, content`,
  tournament: `tournament, tournament name, tournament title, competition, competition name, event,
    event name, comp, tourney, championship, torneo, turnier, tournoi, title, name`,
  round:
    'round, round name, round label, round number, round no, rd, stage, round code, ronda, runde',
  year: 'year, tournament year, event year, season, año, jahr',
  date: 'date, start date, tournament date, event date, held on, dates, fecha, datum',
  format: 'format, debate format, tournament format, style, debate style, debate type, formato',
  level: 'level, tournament level, debate level, division, nivel',
  region: 'region, tournament region, continent',
  circuit: 'circuit',
  country: 'country, host country',
  city: 'city, host city, location, host',
  topics: `topics, topic, topic area, topic areas, topic type, topic types, types, categories,
    category, tags, tag, themes, theme, subject, motion type, type`,
};

export const MOTION_FIELDS = Object.keys(HEADERS_BY_FIELD);

export function buildMotionAliases(columns = {}) {
  return buildAliases(HEADERS_BY_FIELD, columns);
}
