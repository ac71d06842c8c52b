import { getElement } from '../shared/dom.js';
import { fitPoints, projectPoint } from './projection.js';

// Tiles have 512 pixels and are drawn at half size, which keeps them sharp on a phone.
const TILE_SIZE = 256;
const MAX_FITTED_ZOOM = 16;
const MARKER_PADDING = 44;
// The sheet's rounded corners and the attribution cover this much of the map's bottom.
const COVERED_HEIGHT = 36;

const map = getElement('map');

/** Draws `coordinatesByMarker`, in route order, on the tiles that contain all of them. */
export function drawMap(coordinatesByMarker) {
  const names = Object.keys(coordinatesByMarker);
  map.hidden = names.length === 0;
  if (map.hidden) {
    return;
  }
  const points = Object.values(coordinatesByMarker).map(projectPoint);
  const viewport = getViewport(points);
  const pixels = points.map(point => ({
    x: point.x * viewport.worldSize - viewport.left,
    y: point.y * viewport.worldSize - viewport.top,
  }));
  drawTiles(viewport);
  getElement('route').setAttribute('points', pixels.map(({ x, y }) => `${x},${y}`).join(' '));
  for (const marker of map.querySelectorAll('[data-marker]')) {
    const pixel = pixels[names.indexOf(marker.dataset.marker)];
    marker.hidden = !pixel;
    marker.style.translate = pixel ? `${pixel.x}px ${pixel.y}px` : '';
  }
}

function getViewport(points) {
  const width = map.clientWidth;
  const height = map.clientHeight - COVERED_HEIGHT;
  const fit = fitPoints(points, width - 2 * MARKER_PADDING, height - 2 * MARKER_PADDING);
  const fittedZoom = Math.floor(Math.log2(fit.worldSize / TILE_SIZE));
  const zoom = Math.max(0, Math.min(fittedZoom, MAX_FITTED_ZOOM, Number(map.dataset.maxZoom)));
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    zoom,
    worldSize,
    left: Math.round(fit.center.x * worldSize - width / 2),
    top: Math.round(fit.center.y * worldSize - height / 2),
  };
}

function drawTiles({ zoom, left, top }) {
  const { tileUrlTemplate, minZoom } = map.dataset;
  const layer = getElement('tiles');
  if (!tileUrlTemplate || zoom < Number(minZoom)) {
    layer.replaceChildren();
    return;
  }
  const imagesByUrl = new Map([...layer.children].map(image => [image.getAttribute('src'), image]));
  const images = listTileIndexes(left, map.clientWidth).flatMap(x =>
    listTileIndexes(top, map.clientHeight).map(y => {
      const url = tileUrlTemplate.replace('{z}', zoom).replace('{x}', x).replace('{y}', y);
      const image = imagesByUrl.get(url) ?? createTileImage(url);
      image.style.translate = `${x * TILE_SIZE - left}px ${y * TILE_SIZE - top}px`;
      return image;
    }),
  );
  layer.replaceChildren(...images);
}

function listTileIndexes(offset, length) {
  const firstIndex = Math.floor(offset / TILE_SIZE);
  const count = Math.ceil((offset + length) / TILE_SIZE) - firstIndex;
  return Array.from({ length: count }, (_, index) => firstIndex + index);
}

function createTileImage(url) {
  const image = new Image(TILE_SIZE, TILE_SIZE);
  image.alt = '';
  image.src = url;
  // The grid behind the tiles shows where the operator's map has none.
  image.addEventListener('error', () => {
    image.hidden = true;
  });
  return image;
}
