import { create } from 'zustand';

/** The share of the file that has been sent, from 0 to 1, or `rejected`. */
type PhotoUploadState = number | 'rejected';

const usePhotoUploadStore = create<Record<string, PhotoUploadState | undefined>>(() => ({}));

/** Undefined while the photo is not being uploaded. */
export function usePhotoUploadState(photoId: string): PhotoUploadState | undefined {
  return usePhotoUploadStore((states) => states[photoId]);
}

export function setPhotoUploadState(photoId: string, state: PhotoUploadState | undefined): void {
  usePhotoUploadStore.setState({ [photoId]: state });
}
