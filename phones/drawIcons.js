// Draws both phones' icons and launch images from the mark.
const {Buffer} = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const root = path.join(__dirname, '..');
const mark = fs.readFileSync(`${root}/server/views/assets/mark.svg`, 'utf8');
const paths = mark.match(/<path[^>]+>/g).join('');
const [, lime] = mark.match(/fill="(#\w+)"/);
const [, ink] = mark.match(/stroke="(#\w+)"/);

/** The seams are holes, because Android tints an icon by its outline alone. */
const drop = (scale, colour = lime) => `
  <mask id="drop" stroke-linecap="square">
    ${paths.replace(lime, 'white').replace(ink, 'black')}
  </mask>
  <g transform="translate(24 24) scale(${scale}) translate(-24 -25)">
    <rect width="48" height="48" fill="${colour}" mask="url(#drop)"/>
  </g>`;

const onSquare = `<rect width="48" height="48" fill="${ink}"/>${drop(0.72)}`;
const onDisc = `<circle cx="24" cy="24" r="24" fill="${ink}"/>${drop(0.69)}`;

function draw(file, pixels, shapes, {opaque = false} = {}) {
  const image = sharp(
    Buffer.from(
      `<svg width="${pixels}" height="${pixels}" viewBox="0 0 48 48">${shapes}</svg>`,
    ),
  );
  const fullPath = path.join(root, file);
  fs.mkdirSync(path.dirname(fullPath), {recursive: true});
  void (opaque ? image.removeAlpha() : image).toFile(fullPath);
}

const res = 'android/app/src/main/res';
const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
for (const [density, scale] of Object.entries(densities)) {
  const mipmap = `${res}/mipmap-${density}`;
  const drawable = `${res}/drawable-${density}`;
  draw(`${mipmap}/ic_launcher.png`, 48 * scale, onDisc);
  // A launcher shows the middle 72 of an adaptive icon's 108.
  draw(`${mipmap}/ic_launcher_foreground.png`, 108 * scale, drop(0.46));
  draw(`${drawable}/ic_notification.png`, 24 * scale, drop(0.96, 'white'));
}

const assets = 'ios/Hitoase/Images.xcassets';
// The App Store refuses an icon that has an alpha channel.
draw(`${assets}/AppIcon.appiconset/icon.png`, 1024, onSquare, {opaque: true});
for (const scale of [2, 3]) {
  draw(`${assets}/Mark.imageset/mark@${scale}x.png`, 128 * scale, onDisc);
}

// Chat apps show it beside a shared link.
draw('server/views/assets/preview.png', 630, onSquare, {opaque: true});
