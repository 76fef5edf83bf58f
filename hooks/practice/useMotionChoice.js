import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { TOPICS } from '../../domain/facets.js';
import useMotionFilters from '../library/useMotionFilters';
import useChosenMotion from './useChosenMotion';
import useListMotion from './useListMotion';
import usePracticeSettings from './usePracticeSettings';
import useRandomMotion from './useRandomMotion';

function resolveSource({ topic, chosenMotion, motionSource }) {
  if (topic) return 'random';
  return chosenMotion ? 'chosen' : motionSource;
}

/**
 * Setup's `motion` (or null) and its `source`: 'random', 'list', 'typed', 'none' or 'chosen'.
 * The route's `topic` parameter, then a chosen motion, take precedence over the remembered source.
 */
export default function useMotionChoice() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { settings, updateSettings } = usePracticeSettings();
  const { chosenMotion, setChosenMotion } = useChosenMotion();
  const { filters, setFilters } = useMotionFilters();
  const [typedText, setTypedText] = useState('');

  const topic = TOPICS.find((name) => name === params?.topic);
  const source = resolveSource({ topic, chosenMotion, motionSource: settings.motionSource });
  const randomDraw = useRandomMotion(topic ? { topic: [topic] } : filters, source === 'random');
  const listDraw = useListMotion();
  const motionsBySource = {
    chosen: chosenMotion,
    random: randomDraw.motion,
    list: listDraw.motion,
    typed: typedText.trim() ? { text: typedText.trim() } : null,
  };

  const clearTopic = () => navigation.setParams({ topic: undefined });
  const clearChosenMotion = () => setChosenMotion(null);
  function selectSource(motionSource) {
    clearTopic();
    clearChosenMotion();
    updateSettings({ motionSource });
  }
  return {
    source,
    selectSource,
    motion: motionsBySource[source] ?? null,
    clearChosenMotion,
    randomDraw: { ...randomDraw, filters, setFilters, topic, clearTopic },
    listDraw,
    typedText,
    setTypedText,
  };
}
