/** Draws a landscape in the browser, and returns it as a file for the file chooser. */
exports.createImageFile = async (
  page,
  { width, height, hue = 20, mimeType = 'image/jpeg' },
) => {
  const dataUrl = await page.evaluate(
    image => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      const context = canvas.getContext('2d');
      context.scale(image.width / 100, image.height / 100);
      const sky = context.createLinearGradient(0, 0, 0, 100);
      sky.addColorStop(0, `hsl(${image.hue} 75% 78%)`);
      sky.addColorStop(1, `hsl(${image.hue - 40} 55% 58%)`);
      context.fillStyle = sky;
      context.fillRect(0, 0, 100, 100);
      context.fillStyle = `hsl(${image.hue - 60} 30% 30%)`;
      context.fill(new Path2D('M0 80 L30 52 L52 72 L72 58 L100 82 V100 H0 Z'));
      return canvas.toDataURL(image.mimeType);
    },
    { width, height, hue, mimeType },
  );
  return {
    name: `photo-${hue}.${mimeType.split('/')[1]}`,
    mimeType,
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
};
