import { classifyWording } from '../catalogue/wording.js';
import { extractTerms } from '../text/terms.js';

const BURDENS_BY_WORDING = {
  would: {
    Prop: 'Set out a workable policy, and show that the world with it is better than the world without it. Assume that it passes.',
    Opp: 'Show that the policy does more harm than the status quo or a realistic alternative. Accept that it passes.',
  },
  should: {
    Prop: 'Say what this course involves, and show that it is better than the likely alternative, in principle or in its effects. You need not show that it will be followed.',
    Opp: 'Say what course you defend instead, and show that it is better, in principle or in its effects. That the motion is unlikely to happen is no answer.',
  },
  believes: {
    Prop: 'Show that the statement is true in most of the cases that matter, by a standard that you defend.',
    Opp: 'Show that the statement is false on balance, not only in rare cases, by a standard that you defend.',
  },
  regrets: {
    Prop: 'Describe the counterfactual, the likely world had this never arisen, and show that it would be better. Propose no policy.',
    Opp: 'Describe the counterfactual, the likely world had this never arisen, and show that it would be worse than ours.',
  },
  supports: {
    Prop: 'Show that it does more good than harm as it really occurs, against what would be there without it. You cannot pick only its best form.',
    Opp: 'Show that it does more harm than good as it really occurs, against what would be there without it.',
  },
  opposes: {
    Prop: 'You are against the thing named. Show that it does more harm than good as it really occurs, against what would be there without it.',
    Opp: 'You defend the thing named. Show that it does more good than harm as it really occurs, not only in its best form.',
  },
  prefers: {
    Prop: 'Show that the preferred option is better than the one it is compared with, or than the status quo if none is named.',
    Opp: 'Defend the other option in the motion, or the status quo if none is named. You cannot offer a third.',
  },
  actor: {
    Prop: "Argue from the actor's own interests, values and duties. Show that the motion's position is best for them, not for the world at large.",
    Opp: "Argue from the actor's own interests, values and duties. Show that another course is better for them, not for the world at large.",
  },
  actorRegrets: {
    Prop: "Describe the counterfactual, the likely world had this never arisen, and show that it would better serve the actor's own interests and values. Propose no policy.",
    Opp: "Describe the counterfactual, the likely world had this never arisen, and show that ours better serves the actor's own interests and values.",
  },
};

// The opening verb does not always set the burden: "THBT X should" debates an action, and "THW
// prefer" has no policy. Patterns match stemmed terms, and the first match applies.
const WORDING_OVERRIDES = [
  { from: 'believes', pattern: / (should|shouldnt|ought) /, to: 'should' },
  {
    from: 'believes',
    pattern: / (is|are|was|were|be) (not )?in (\S+ ){1,6}interest\b/,
    to: 'actor',
  },
  { from: 'would', pattern: / would (prefer|rather) /, to: 'prefers' },
  { from: 'actor', pattern: / regret /, to: 'actorRegrets' },
];

const GENERAL_BURDENS = {
  Prop: 'Define the motion fairly, and show that it should stand against the best alternative.',
  Opp: 'Say what you defend instead, and show that the motion should fall on its fairest reading.',
};

/** Returns what `side` must prove, which follows from how the motion is worded. */
export function getBurden(motionText, side) {
  const termText = extractTerms(motionText).join(' ');
  const wording = classifyWording(termText);
  const override = WORDING_OVERRIDES.find(
    ({ from, pattern }) => from === wording && pattern.test(termText),
  );
  return (BURDENS_BY_WORDING[override?.to ?? wording] ?? GENERAL_BURDENS)[side];
}
