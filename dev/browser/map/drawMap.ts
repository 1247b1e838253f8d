import {regionCentres, regions} from '@hitoase/contract/regions';
import once from 'lodash/once';
import prefectures from '../../../server/data/prefectures.json';
import type {MapColours} from '../../../src/constants/mapColours';
import {project, type Camera, type Point} from '../../../src/utils/mercator';
import {translator} from '../../../translations/translator';
import {drawStreets, type Frame} from './drawStreets';

const OUTLINE_ZOOM = 10;

function toPath(ring: number[][]): string {
  const points = ring.map(([lng = 0, lat = 0]) =>
    project({lat, lng}, OUTLINE_ZOOM),
  );
  return `M${points.map(({x, y}) => `${x} ${y}`).join('L')}z`;
}

const traceLand = once(
  () => new Path2D(Object.values(prefectures).flat().map(toPath).join('')),
);

function drawNames(
  pen: CanvasRenderingContext2D,
  camera: Camera,
  colours: MapColours,
): void {
  const centre = project(camera, camera.zoom);
  const taken: Point[] = [];
  pen.font = `600 ${camera.zoom < 8 ? 11 : 14}px Poppins, system-ui`;
  pen.textAlign = 'center';
  pen.fillStyle = colours.name;
  pen.strokeStyle = colours.land;
  pen.lineWidth = 3;
  // Where names would collide, the largest cities keep theirs.
  for (const region of ['tokyo', 'osaka', 'aichi', ...regions] as const) {
    const capital = project(regionCentres[region], camera.zoom);
    const [x, y] = [capital.x - centre.x, capital.y - centre.y];
    if (!taken.some(at => Math.abs(at.x - x) < 68 && Math.abs(at.y - y) < 22)) {
      taken.push({x, y});
      pen.strokeText(translator.t(`regions.${region}`), x, y);
      pen.fillText(translator.t(`regions.${region}`), x, y);
    }
  }
}

export function drawMap(
  canvas: HTMLCanvasElement,
  camera: Camera,
  colours: MapColours,
): void {
  const {clientWidth: width, clientHeight: height} = canvas;
  const scale = 2 ** (camera.zoom - OUTLINE_ZOOM);
  const frame: Frame = {...project(camera, OUTLINE_ZOOM), scale, width, height};
  const outlines = new Path2D();
  outlines.addPath(
    traceLand(),
    new DOMMatrix().scale(scale).translate(-frame.x, -frame.y),
  );

  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.fillStyle = colours.sea;
  pen.fillRect(0, 0, width, height);
  pen.translate(width / 2, height / 2);
  pen.lineJoin = pen.lineCap = 'round';

  pen.fillStyle = colours.land;
  pen.fill(outlines);
  pen.save();
  pen.clip(outlines);
  drawStreets(pen, frame, colours);
  pen.restore();
  pen.strokeStyle = colours.border;
  pen.lineWidth = camera.zoom < 7 ? 0.6 : 1.2;
  pen.stroke(outlines);
  drawNames(pen, camera, colours);
}
