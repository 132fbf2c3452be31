import { type Coords, GridLayer } from 'leaflet';
import type { MapTheme } from '@/platform/map-scene';
import { mapPalette } from '@/theme';
import type { MapData, Shape, WorldPoint } from './map-data';

const TILE_SIZE_PX = 256;
const MARGIN_PX = 100;
/** From this zoom on, the coastline is too coarse to show beside streets. */
const MIN_STREET_ZOOM = 11;

/** Draws land, streets and names into canvas tiles. */
export class BaseLayer extends GridLayer {
  constructor(
    private readonly data: MapData['base'],
    private readonly theme: MapTheme,
  ) {
    super();
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX * window.devicePixelRatio;
    const context = canvas.getContext('2d');
    if (context) this.drawTile(context, tile);
    return canvas;
  }

  private drawTile(context: CanvasRenderingContext2D, tile: Coords): void {
    const colors = mapPalette[this.theme];
    const toPixel = ([x, y]: WorldPoint, offsetX = 0): WorldPoint => [
      (x + offsetX) * 2 ** tile.z - tile.x * TILE_SIZE_PX,
      y * 2 ** tile.z - tile.y * TILE_SIZE_PX,
    ];
    const isVisible = ([minX, minY, maxX, maxY]: Shape['box'], offsetX = 0) =>
      Math.min(...toPixel([maxX, maxY], offsetX)) > -MARGIN_PX &&
      Math.max(...toPixel([minX, minY], offsetX)) < TILE_SIZE_PX + MARGIN_PX;
    const traceShapes = (shapes: Shape[], offsetX = 0) => {
      context.beginPath();
      for (const { points } of shapes.filter(({ box }) => isVisible(box, offsetX))) {
        points.forEach((point, index) =>
          context[index === 0 ? 'moveTo' : 'lineTo'](...toPixel(point, offsetX)),
        );
      }
    };
    const strokePath = (strokeStyle: string, lineWidth: number) =>
      Object.assign(context, { strokeStyle, lineWidth }).stroke();

    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    context.fillStyle = tile.z >= MIN_STREET_ZOOM ? colors.land : colors.water;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);

    if (tile.z < MIN_STREET_ZOOM) {
      for (const offsetX of [-TILE_SIZE_PX, 0, TILE_SIZE_PX]) {
        traceShapes(this.data.land, offsetX);
        context.fillStyle = colors.land;
        context.fill();
        strokePath(colors.border, 0.5);
      }
    } else {
      const width = 1.6 ** (tile.z - 15);
      context.lineCap = context.lineJoin = 'round';
      traceShapes(this.data.streets.filter(({ kind }) => kind === 'path'));
      strokePath(colors.path, Math.min(width, 3));
      for (const [streetKind, factor] of [
        ['minor', 3],
        ['major', 5],
      ] as const) {
        traceShapes(this.data.streets.filter(({ kind }) => kind === streetKind));
        strokePath(colors.streetEdge, width * factor + 1.5);
        strokePath(colors.street, width * factor);
      }
    }

    Object.assign(context, {
      font: '12px sans-serif',
      textAlign: 'center',
      textBaseline: 'middle',
      lineJoin: 'round',
      lineWidth: 3,
      strokeStyle: colors.land,
      fillStyle: colors.label,
    });
    for (const { text, point, angle, minZoom } of this.data.labels) {
      if (tile.z < minZoom || !isVisible([...point, ...point])) continue;
      context.save();
      context.translate(...toPixel(point));
      context.rotate(angle);
      context.strokeText(text, 0, 0);
      context.fillText(text, 0, 0);
      context.restore();
    }
  }
}
