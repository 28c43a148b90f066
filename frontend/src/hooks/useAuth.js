import { useMutation } from '@tanstack/react-query';

import * as authService from '../services/authService';
import { endSession, getSession, startSession } from '../stores/sessionStore';

export function useRequestCode() {
  return useMutation({ mutationFn: authService.requestCode });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: authService.verifyCode, onSuccess: startSession });
}

/** Signs this phone out at once, with or without a connection, and then tells the server. */
export function useSignOut() {
  return useMutation({
    async mutationFn() {
      const { token } = getSession();
      await endSession();
      await authService.signOut(token);
    },
  });
}
