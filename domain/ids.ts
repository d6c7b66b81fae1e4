import { customAlphabet } from 'nanoid/non-secure';

const generateId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

/** Lowercase, because ids also name files. */
export function createId(): string {
  return generateId();
}

export const PHOTO_DIRECTORY = 'photos';

export function createPhotoUri(): string {
  return `${PHOTO_DIRECTORY}/${createId()}.jpg`;
}
