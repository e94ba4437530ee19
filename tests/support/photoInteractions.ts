import { openTab, press } from './interactions';
import { openNewSession } from './sessionForm';

/** Opens a new facial session with its photo field showing. */
export async function openSessionPhotoField(): Promise<void> {
  await openNewSession('At-home facial');
  await press('Photos, clinic and notes');
}

export async function openCheckIn(): Promise<void> {
  await openTab('Progress');
  await press('Add to progress');
  await press('Photo check-in');
}

export async function addLibraryPhotos(): Promise<void> {
  await press('Add photo');
  await press('Choose from library');
}

export async function openCamera(): Promise<void> {
  await press('Add photo');
  await press('Take photo');
}

/** Requires granted camera access. */
export async function addCameraPhoto(): Promise<void> {
  await openCamera();
  await press('Shutter');
  await press('Use photo');
}
