// Web Mercator. A projected point has x and y from 0 to 1, measured from the north-west corner.

export function projectPoint({ lat, lng }) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng + 180) / 360, y: (1 - mercatorY / Math.PI) / 2 };
}

/** Returns the center of `points` and the world's width in pixels at which they fill the area. */
export function fitPoints(points, width, height) {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    worldSize: Math.min(width / (right - left), height / (bottom - top)),
  };
}
