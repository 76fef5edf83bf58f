// Rules list their stems where a general one would join different words (four and for, filled and
// filed). The -ise rule is general: it also respells "promise", but does so in every text alike.
const SPELLING_RULES = [
  [/practis(e|ed|ing)$/, 'practic$1'],
  [/(...)is(e|ed|er|ing|able|ation|ational)$/, '$1iz$2'],
  [/lys(e|ed|er|ing)$/, 'lyz$1'],
  [
    /(arm|behavi|cand|clam|col|demean|endeav|fav|ferv|flav|glam|harb|hon|hum|lab|neighb|^od|parl|rig|rum|savi?|splend|tum|val|vap|vig)our/,
    '$1or',
  ],
  [/(calib|cent|fib|lit|lust|meag|met|sab|somb|spect|theat)re$/, '$1er'],
  [/centr(ed|ing)$/, 'center$1'],
  [/manoeuvre?$/, 'maneuver'],
  [/manoeuvr/, 'maneuver'],
  [/(def|lic|off|pret)enc(e|ing)/, '$1ens$2'],
  [
    /(cancel|channel|council|counsel|dial|duel|equal|fuel|jewel|label|level|marvel|model|panel|rival|signal|total|travel|trial|tunnel)l(ed|er|ing|ist|or|ous)$/,
    '$1$2',
  ],
  [/(distil|enrol|fulfil|instal|instil)(ment)?$/, '$1l$2'],
  [/(skil|wil)ful/, '$1lful'],
  [/(anal|catal|dial|monol)ogue$/, '$1og'],
  [/paed/, 'ped'],
  [/(an|h|leuk)ae(m|sth)/, '$1e$2'],
  [/(arch|gyn|medi|^f)ae(ol|c|v)/, '$1e$2'],
  [/^caesarean/, 'cesarean'],
  [/(^f|^|hom|rrh)oe(t|str|opath|a$)/, '$1e$2'],
  [/(acknowledg|judg)ement/, '$1ment'],
  [/gramme$/, 'gram'],
  [/sceptic/, 'skeptic'],
  [/sulph/, 'sulf'],
  [/^mould/, 'mold'],
  [/^plough/, 'plow'],
];

const AMERICAN_WORDS = new Map(
  Object.entries({
    aeroplane: 'airplane',
    ageing: 'aging',
    aluminium: 'aluminum',
    artefact: 'artifact',
    cosy: 'cozy',
    gaol: 'jail',
    grey: 'gray',
    jewellery: 'jewelry',
    liveable: 'livable',
    moustache: 'mustache',
    mum: 'mom',
    pyjama: 'pajama',
    speciality: 'specialty',
    tyre: 'tire',
    yoghurt: 'yogurt',
  }),
);

// Most words match no rule, and one test finds that out.
const ANY_RULE = new RegExp(SPELLING_RULES.map(([pattern]) => pattern.source).join('|'));

/** Returns one spelling for the British and American forms of a lowercase, singular `word`. */
export function normalizeSpelling(word) {
  if (!ANY_RULE.test(word)) return AMERICAN_WORDS.get(word) ?? word;
  return SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    word,
  );
}
