// Renders appIcon.svg into the launcher icons and launch screen images of both native projects.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { resolveProjectPath } from './project';

const SOURCE_PATH = resolveProjectPath('scripts/appIcon.svg');
const ANDROID_RESOURCES = resolveProjectPath('android/app/src/main/res');
const IOS_ASSET_CATALOG = resolveProjectPath('ios/Karstway/Images.xcassets');
const BACKGROUND_COLOR = '#101214';

/** The source is an adaptive icon canvas, of which a launcher shows the central 72 dp. */
const CANVAS_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LAUNCH_LOGO_SIZE_PT = 216;
const RASTER_PX_PER_DP = 20;
const SVG_DEFAULT_DPI = 72;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(sizePt =>
    IOS_SCALES.map(scale => ({ idiom: 'iphone', sizePt, scale })),
  ),
  { idiom: 'ios-marketing', sizePt: 1024, scale: 1 },
];

function renderCanvas(): Sharp {
  return sharp(SOURCE_PATH, { density: SVG_DEFAULT_DPI * RASTER_PX_PER_DP });
}

/** Has no alpha channel, which App Store Connect rejects. */
function renderOpaqueIcon(sizePx: number): Sharp {
  const insetPx = ((CANVAS_SIZE_DP - VISIBLE_SIZE_DP) / 2) * RASTER_PX_PER_DP;
  const visiblePx = VISIBLE_SIZE_DP * RASTER_PX_PER_DP;
  return renderCanvas()
    .extract({ left: insetPx, top: insetPx, width: visiblePx, height: visiblePx })
    .resize(sizePx)
    .flatten({ background: BACKGROUND_COLOR });
}

async function writePng(image: Sharp, directory: string, fileName: string): Promise<void> {
  mkdirSync(directory, { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path.join(directory, fileName));
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = path.join(ANDROID_RESOURCES, `mipmap-${density}`);
    const foreground = renderCanvas().resize(CANVAS_SIZE_DP * scale);
    await writePng(foreground, directory, 'ic_launcher_foreground.png');
  }
}

interface CatalogImage {
  image: Sharp;
  entry: { filename: string; idiom: string; scale: string; size?: string };
}

async function writeImageSet(name: string, catalogImages: CatalogImage[]): Promise<void> {
  const directory = path.join(IOS_ASSET_CATALOG, name);
  for (const { image, entry } of catalogImages) {
    await writePng(image, directory, entry.filename);
  }
  const contents = {
    images: catalogImages.map(({ entry }) => entry),
    info: { author: 'xcode', version: 1 },
  };
  writeFileSync(path.join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeIosIcons(): Promise<void> {
  await writeImageSet(
    'AppIcon.appiconset',
    IOS_ICONS.map(({ idiom, sizePt, scale }) => ({
      image: renderOpaqueIcon(sizePt * scale),
      entry: {
        filename: `AppIcon-${sizePt}@${scale}x.png`,
        idiom,
        scale: `${scale}x`,
        size: `${sizePt}x${sizePt}`,
      },
    })),
  );
  await writeImageSet(
    'LaunchLogo.imageset',
    IOS_SCALES.map(scale => ({
      image: renderCanvas().resize(LAUNCH_LOGO_SIZE_PT * scale),
      entry: { filename: `LaunchLogo@${scale}x.png`, idiom: 'universal', scale: `${scale}x` },
    })),
  );
}

Promise.all([writeAndroidIcons(), writeIosIcons()]).then(() =>
  console.log('Wrote the Android and iOS icons'),
);
