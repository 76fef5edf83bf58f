import { classifyWording } from '../catalogue/wording.js';
import { extractTerms } from '../text/terms.js';

const BURDENS_BY_WORDING = {
  would: {
    Prop: 'Set out a workable policy, and show that the world with it is better than the world without it. Assume that it passes.',
    Opp: 'Show that the policy does more harm than the status quo or a realistic alternative. Accept that it passes.',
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
    Prop: "Argue from the actor's own interests, values and duties. Show that this is the best choice for them, not for the world at large.",
    Opp: "Argue from the actor's own interests, values and duties. Show that another course is better for them, not for the world at large.",
  },
};

const GENERAL_BURDENS = {
  Prop: 'Define the motion fairly, and show that it should stand against the best alternative.',
  Opp: 'Say what you defend instead, and show that the motion should fall on its fairest reading.',
};

/** Returns what `side` must prove, which follows from how the motion is worded. */
export function getBurden(motionText, side) {
  const wording = classifyWording(extractTerms(motionText).join(' '));
  return (BURDENS_BY_WORDING[wording] ?? GENERAL_BURDENS)[side];
}
