import { useMutation } from '@tanstack/react-query';

import * as authService from '../services/authService';
import { signOut } from '../services/signOutQueue';
import { startSession } from '../stores/sessionStore';

export function useRequestCode() {
  return useMutation({ mutationFn: authService.requestCode });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: authService.verifyCode, onSuccess: startSession });
}

/** Works with or without a connection. */
export function useSignOut() {
  return useMutation({ mutationFn: signOut });
}
