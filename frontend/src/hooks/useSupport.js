import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import * as supportService from '../services/supportService';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

const SUPPORT_QUERY_KEY = ['support'];
export const MESSAGES_QUERY_KEY = [...SUPPORT_QUERY_KEY, 'messages'];

export function useSupportSummary() {
  return useQuery({ queryKey: [...SUPPORT_QUERY_KEY, 'summary'], queryFn: supportService.getSummary });
}

export function useUnreadSupportCount() {
  return useSupportSummary().data?.unreadCount ?? 0;
}

export function useSupportMessages() {
  return usePagedQuery({ queryKey: MESSAGES_QUERY_KEY, fetchPage: supportService.listMessages });
}

/** Marks the replies among `messages` as read while the screen is in front. */
export function useMarkMessagesRead(messages) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestUnreadId = messages?.find((message) => message.isUnread)?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId) => supportService.markRead(messageId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SUPPORT_QUERY_KEY }),
  });

  useEffect(() => {
    if (newestUnreadId && isFocused && isOnline) markRead(newestUnreadId);
  }, [newestUnreadId, isFocused, isOnline, markRead]);
}
