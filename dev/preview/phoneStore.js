import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/**
 * The state of the simulated phone. `handOffs` lists what the app gave to other apps, oldest first,
 * as `{ kind, target }`.
 */
export const usePhoneStore = create(
  persist(() => ({ isAirplaneMode: false, fontScale: 1, statusBarStyle: 'dark', handOffs: [] }), {
    name: 'preview.phone',
    partialize: ({ isAirplaneMode }) => ({ isAirplaneMode }),
  }),
);

export function recordHandOff(kind, target) {
  usePhoneStore.setState(({ handOffs }) => ({ handOffs: [...handOffs, { kind, target }] }));
}
