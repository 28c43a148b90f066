import { create } from 'zustand';

/** The simulated phone's camera permission. */
export const useCameraStore = create(() => ({ isDenied: false }));

export function setCameraDenied(isDenied) {
  useCameraStore.setState({ isDenied });
}
