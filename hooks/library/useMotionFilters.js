import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { buildFilterParams, parseFilterParams } from '../../domain/motionFilters.js';

/** The current filters, for any tab. They live in the Motions tab's address, so links keep them. */
export default function useMotionFilters() {
  const navigation = useNavigation();
  const route = useNavigationState((state) => state.routes.find(({ name }) => name === 'Motions'));
  const filters = useMemo(() => parseFilterParams(route.params), [route.params]);

  function setFilters(nextFilters) {
    navigation.dispatch({
      ...CommonActions.setParams({ ...buildFilterParams(nextFilters), selectedId: undefined }),
      source: route.key,
    });
  }
  return { filters, setFilters };
}
