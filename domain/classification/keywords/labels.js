/** Phrases that name a topic when they are a label, but are rare or ambiguous in a motion. */
export const LABEL_KEYWORDS = {
  'Arts & Culture': { strong: 'culture, entertainment, history, historical, aesthetics' },
  'Business & Work': { strong: 'work, labour, labour rights, workers rights' },
  Development: { strong: 'development, dev, international development' },
  Economics: { strong: 'econ, econs, macroeconomics, microeconomics' },
  Education: { strong: 'edu, educ' },
  Environment: { strong: 'enviro, env, energy, nature' },
  'Family & Relationships': { strong: 'children, interpersonal' },
  Health: { strong: 'medical ethics, bioethics, psychology' },
  'International Relations': { strong: 'IR, international, international politics, world affairs' },
  'Law & Justice': { strong: 'CJS, law, legal, justice' },
  Philosophy: { strong: 'philo, human experience, hypothetical, thought experiment, principles' },
  Politics: { strong: 'governance, government' },
  'Rights & Minorities': { strong: 'rights, freedom, liberty, movements, identity' },
  'Social Policy': { strong: 'social policy, public policy, social issues, society, urban' },
  'War & Security': { strong: 'security, conflict, defence' },
};
