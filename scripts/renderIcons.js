// Renders the launcher, notification and launch images from assets/logo.svg.

const fs = require('node:fs');
const path = require('node:path');
const { encodeOpaquePng } = require('./icons/encodeOpaquePng');
const { ARTWORK, renderArtwork } = require('./icons/renderArtwork');

const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res');
const IOS_ASSET_CATALOG = path.join(
  __dirname,
  '../ios/Dateward/Images.xcassets',
);

const LAUNCH_LOGO_SIZE = 96;
const IOS_APP_ICON_SIZE = 1024;
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each row is [resource type, resource name, artwork, size in dp].
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', ARTWORK.roundedLogo, 48],
  ['mipmap', 'ic_launcher_background', ARTWORK.adaptiveBackground, 108],
  ['mipmap', 'ic_launcher_foreground', ARTWORK.adaptiveForeground, 108],
  ['drawable', 'ic_notification', ARTWORK.silhouette, 24],
  ['drawable', 'launch_logo', ARTWORK.roundedLogo, LAUNCH_LOGO_SIZE],
];

const writeImage = (filePath, png) => {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, png);
};

const renderAndroidImages = () => {
  for (const [type, name, artwork, size] of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      writeImage(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        renderArtwork(artwork, size * scale).asPng(),
      );
    }
  }
};

const renderIosImages = () => {
  writeImage(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    encodeOpaquePng(renderArtwork(ARTWORK.squareLogo, IOS_APP_ICON_SIZE)),
  );
  for (const scale of IOS_SCALES) {
    writeImage(
      `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderArtwork(ARTWORK.roundedLogo, LAUNCH_LOGO_SIZE * scale).asPng(),
    );
  }
};

renderAndroidImages();
renderIosImages();
