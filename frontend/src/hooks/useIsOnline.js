import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => onlineManager.subscribe(onChange);
const getIsOnline = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
