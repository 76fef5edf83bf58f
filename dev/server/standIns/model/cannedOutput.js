import { randomInt } from 'node:crypto';

const ARGUMENTS_BY_SIDE = {
  Proposition: [
    {
      title: 'The people who bear the cost today cannot fix it themselves',
      mechanism:
        'Those who gain from the status quo are few and organised, while those who pay are many and scattered. Nobody with the power to act has a reason to, so the problem lasts until the rules change.',
      impact:
        'The harm falls on those least able to avoid it, and it grows each year. That outweighs a one-off cost of adjusting.',
    },
    {
      title: 'A clear rule changes behaviour before it is ever enforced',
      mechanism:
        'Institutions plan years ahead and dislike risk. Once the direction is certain, moving early is cheaper than resisting, and each early mover puts pressure on its rivals.',
      impact: 'Most of the benefit arrives even if the other side is right about enforcement.',
    },
    {
      title: 'Nobody should carry a burden that they never agreed to',
      mechanism:
        'Consent needs a real alternative. The people affected have none, so their silence is not agreement, and those who benefit owe them a remedy.',
      impact: 'This duty stands whichever way the practical clash falls.',
    },
  ],
  Opposition: [
    {
      title: 'The problem moves to where nobody can see it',
      mechanism:
        'The motion leaves the underlying demand untouched. Those with money find a way round it, and the rest turn to informal routes that answer to no one.',
      impact: 'The same people suffer more, and they lose the protection that they have today.',
    },
    {
      title: 'Backlash undoes slower reforms that were working',
      mechanism:
        'A sweeping change gives scattered opponents one cause. Moderates who accepted small steps now join them, and the next decision goes the other way.',
      impact: 'A gain that lasts a few years is worth less than a smaller one that endures.',
    },
    {
      title: 'People know their own circumstances best',
      mechanism:
        'Needs differ widely, and a distant decision maker sees only averages. Those who live with a choice have both the knowledge and the motive to get it right.',
      impact: 'One answer for everybody fails exactly those whose lives are least typical.',
    },
  ],
};

const MOTION_TEMPLATES = [
  (subject) => ({
    text: `This House would let citizens' juries settle disputes about ${subject}`,
    infoslide:
      "A citizens' jury is a small group, chosen by lot, that hears evidence on one public question and then decides it.",
  }),
  (subject) => ({
    text: `This House regrets the influence of famous experts on ${subject}`,
    infoslide: null,
  }),
  (subject) => ({
    text: `This House believes that cities should have the last word on ${subject}`,
    infoslide: null,
  }),
];

// The number makes each output new, so that Regenerate shows a change and no motion repeats.
function addCannedLabel(text) {
  return `${text} (canned ${randomInt(100_000, 1_000_000)})`;
}

function buildArguments({ side }) {
  const items = ARGUMENTS_BY_SIDE[side];
  return { arguments: items.map((item) => ({ ...item, title: addCannedLabel(item.title) })) };
}

function buildMotions({ topicAreas, count }) {
  const motions = Array.from({ length: count }, (_, index) => {
    const topic = topicAreas[index % topicAreas.length];
    const buildMotion = MOTION_TEMPLATES[index % MOTION_TEMPLATES.length];
    const { text, infoslide } = buildMotion(topic.toLowerCase().replace('&', 'and'));
    return { text: addCannedLabel(text), infoslide, topic };
  });
  return { motions };
}

/** `input` is the JSON of the request's user message. */
export function buildCannedOutput(input) {
  return input.side ? buildArguments(input) : buildMotions(input);
}
