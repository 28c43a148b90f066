import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 30;

/** The seconds until another code may be requested. It reads the clock, as timers stop while the mail app is open. */
export function useResendCountdown() {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.round(Math.max(0, nowMs - startMs) / 1000);
  return {
    remainingSeconds: Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds),
    restart: () => setStartMs(Date.now()),
  };
}
