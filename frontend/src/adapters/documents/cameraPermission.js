import { requestCameraPermissionsAsync } from 'expo-image-picker';

export const cameraPermission = {
  /** Prompts if the system still allows a prompt, and resolves with whether access is granted. */
  async requestAccess() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },
};
