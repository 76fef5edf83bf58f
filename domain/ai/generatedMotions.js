const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A generated motion has a UUID, and a library motion a number. */
export function isGeneratedMotionId(motionId) {
  return UUID.test(motionId);
}

/** Returns a GeneratedMotion in the shape that cards, lists and the timer take. */
export function convertToMotion({ id, text, infoslide, topicAreas, format, level }) {
  return { id, text, infoslide, topicTypes: topicAreas, format, level, source: 'Generated' };
}
