import { CONSENTING_PRO } from './coachActions';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Opens Profile Review in the whole app, and returns the device. */
export const renderProfileReview = async (options = CONSENTING_PRO) => {
  const device = await renderApp(options);
  await pressButton('Profile review');
  return device;
};

export const addPhotos = (device, photos, failedCount = 0) => {
  device.services.photoLibrary.pickPhotos.mockResolvedValueOnce({
    photos,
    failedCount,
  });
  return pressButton('Add photos');
};

export const requestReview = () => pressButton('Review my profile');
