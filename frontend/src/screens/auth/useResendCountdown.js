import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 30;

/** The seconds until another code may be requested. */
export function useResendCountdown() {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  return { remainingSeconds, restart: () => setRemainingSeconds(RESEND_DELAY_SECONDS) };
}
