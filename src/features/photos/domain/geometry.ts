export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` offset the image's center from the viewport's center. */
export interface Zoom extends Position {
  scale: number;
}

export const MAX_SCALE = 6;
export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function scaleToFit(image: Size, viewport: Size, fit: 'contain' | 'cover'): Size {
  const ratios = [viewport.width / image.width, viewport.height / image.height];
  const ratio = fit === 'contain' ? Math.min(...ratios) : Math.max(...ratios);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Multiplies the scale by `factor`, keeping `focus` (relative to the viewport's center) in place. */
export function zoomAround(zoom: Zoom, factor: number, focus: Position): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

/** Limits the offset, so that no edge of the image moves inside the viewport. */
export function clampZoom(zoom: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max((image.width * zoom.scale - viewport.width) / 2, 0);
  const maxY = Math.max((image.height * zoom.scale - viewport.height) / 2, 0);
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y, -maxY), maxY),
  };
}
