import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { TOPICS } from '../../../domain/facets.js';
import useMotionFilters from '../../library/useMotionFilters';
import useChosenMotion from './useChosenMotion';
import useListMotion from './useListMotion';
import { CLEARED_SETUP_PARAMS } from './useOpenSetup';
import usePracticeSettings from '../usePracticeSettings';
import useRandomMotion from './useRandomMotion';

function resolveSource({ topic, listId, chosenMotion, motionSource }) {
  if (topic) return 'random';
  if (listId) return 'list';
  return chosenMotion ? 'chosen' : motionSource;
}

/**
 * Setup's `motion` (or null) and its `source`: 'random', 'list', 'typed', 'none' or 'chosen'.
 * A `topic` or `listId` parameter, then a chosen motion, override the remembered source.
 */
export default function useMotionChoice() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { settings, updateSettings } = usePracticeSettings();
  const { chosenMotion, setChosenMotion } = useChosenMotion();
  const { filters, setFilters } = useMotionFilters();
  const [typedText, setTypedText] = useState('');

  const topic = TOPICS.find((name) => name === params?.topic);
  const listId = params?.listId;
  const source = resolveSource({
    topic,
    listId,
    chosenMotion,
    motionSource: settings.motionSource,
  });
  const randomDraw = useRandomMotion(topic ? { topic: [topic] } : filters, source === 'random');
  const listDraw = useListMotion(listId);
  const motionsBySource = {
    chosen: chosenMotion,
    random: randomDraw.motion,
    list: listDraw.motion,
    typed: typedText.trim() ? { text: typedText.trim() } : null,
  };

  const clearTopic = () => navigation.setParams({ topic: undefined });
  function clearChosenMotion() {
    if (chosenMotion) setChosenMotion(null);
  }
  function selectSource(motionSource) {
    navigation.setParams(CLEARED_SETUP_PARAMS);
    clearChosenMotion();
    updateSettings({ motionSource });
  }
  return {
    source,
    selectSource,
    motion: motionsBySource[source] ?? null,
    chosenMotion,
    clearChosenMotion,
    randomDraw: { ...randomDraw, filters, setFilters, topic, clearTopic },
    listDraw: { ...listDraw, selectList: (id) => navigation.setParams({ listId: id }) },
    typedText,
    setTypedText,
  };
}
