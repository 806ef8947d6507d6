import { useIsFocused } from 'expo-router';
import { useAppSelector } from './hooks';
import type { RootState } from './store-types';

/**
 * Like `useAppSelector`, but keeps its last value while another screen covers the caller's, so that
 * each answer in the Test Player does not re-render the screens under it.
 */
export function useFocusedSelector<Value>(select: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(select, (previous, next) => !isFocused || previous === next);
}
