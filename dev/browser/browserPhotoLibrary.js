const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.8;

const chooseFiles = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: true });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

const readResizedPhoto = async file => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
};

/** The photo library, on the browser's file chooser and a canvas. */
export const browserPhotoLibrary = {
  async pickPhotos(maxCount) {
    const files = (await chooseFiles()).slice(0, maxCount);
    const results = await Promise.allSettled(files.map(readResizedPhoto));
    const photos = results
      .filter(({ status }) => status === 'fulfilled')
      .map(({ value }) => value);
    return { photos, failedCount: files.length - photos.length };
  },
};
