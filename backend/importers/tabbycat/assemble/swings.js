// Nothing on a tab marks a swing, so only placeholder names identify one.
const PLACEHOLDER_WORD =
  /(?<![\p{L}-])(?:swings?|dummy|placeholder|iron ?(?:man|person))(?![\p{L}-])/iu;
const NUMBERED_PLACEHOLDER =
  /^(?:(?:speaker|debater|member|judge|adjudicator) ?#?(?:\d{1,3}|[a-z]|one|two|three)?|tb[acd]|n\/a|bye|\P{L}*)$/iu;
const SWING_TEAM = /^(?:swings?|dummy)(?: ?team)?[ #-]*(?:\d{1,3}|[a-z])?$/i;

export function isPlaceholderPerson(name) {
  return PLACEHOLDER_WORD.test(name) || NUMBERED_PLACEHOLDER.test(name);
}

/** Only a bare placeholder counts, so that "Swing Voters" and "Sultans of Swing" stay real teams. */
export function isSwingTeam(name) {
  return SWING_TEAM.test(name);
}
