import { useQuery } from '@tanstack/react-query';

import * as teamService from '../services/teamService';
import { useTopicMutation } from './useTopicMutation';

export function useTeam(options) {
  return useQuery({ queryKey: ['team', 'members'], queryFn: teamService.getTeam, ...options });
}

export function useSendInvitation() {
  return useTopicMutation('team', teamService.sendInvitation);
}

export function useCancelInvitation() {
  return useTopicMutation('team', teamService.cancelInvitation);
}

export function useRemoveDriver() {
  return useTopicMutation('team', teamService.removeDriver);
}

export function useReceivedInvitations() {
  return useQuery({ queryKey: ['team', 'received'], queryFn: teamService.listReceivedInvitations });
}

export function useAcceptInvitation() {
  return useTopicMutation('account', teamService.acceptInvitation);
}

export function useDeclineInvitation() {
  return useTopicMutation('team', teamService.declineInvitation);
}
