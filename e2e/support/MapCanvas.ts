import { expect, type Locator, type Page } from '@playwright/test';

import { CANVAS_SIZE } from '@/domain/map/diagrams';
import type { Position } from '@/domain/zoomTransform';

import type { PreviewApp } from './PreviewApp';
import { dragFingers, SETTLE_MS } from './touch';

/** Starts a new session of the named treatment type and opens its pick mode. */
export async function openPickMode(app: PreviewApp, treatmentName: string): Promise<void> {
  await app.openTab('Log');
  await app.press('New session');
  await app.press(treatmentName, 'radio');
  await app.press(/^Sites/);
}

/**
 * Touches the visible diagram. Positions are normalized canvas coordinates, located through the
 * browser's own SVG matrix and not through the app's arithmetic.
 */
export class MapCanvas {
  private readonly drawing: Locator;

  constructor(private readonly page: Page) {
    this.drawing = page
      .getByRole('img', { name: / map[.,]/ })
      .last()
      .locator('svg')
      .last();
  }

  /** Where `position` is drawn, in page pixels. */
  locatePosition({ x, y }: Position): Promise<Position> {
    return this.drawing.evaluate(
      (svg: SVGSVGElement, canvasPosition) => {
        const point = DOMPoint.fromPoint(canvasPosition).matrixTransform(
          svg.getScreenCTM() ?? undefined,
        );
        return { x: point.x, y: point.y };
      },
      { x: x * CANVAS_SIZE, y: y * CANVAS_SIZE },
    );
  }

  /** The drawn side of the whole canvas, in pixels. */
  async measureSide(): Promise<number> {
    const top = await this.locatePosition({ x: 0.5, y: 0 });
    const bottom = await this.locatePosition({ x: 0.5, y: 1 });
    return bottom.y - top.y;
  }

  async tapPosition(position: Position, tapCount = 1): Promise<void> {
    await expect(this.drawing).toBeVisible();
    const { x, y } = await this.locatePosition(position);
    await this.page.mouse.click(x, y, { clickCount: tapCount });
    await this.page.waitForTimeout(SETTLE_MS);
  }

  async dragFinger(start: Position, end: Position): Promise<void> {
    const from = await this.locatePosition(start);
    await dragFingers(this.page, [{ from, to: await this.locatePosition(end) }]);
  }

  /** Spreads two fingers around `position` from 60 to 220 pixels apart. */
  async pinchOpen(position: Position): Promise<void> {
    const { x, y } = await this.locatePosition(position);
    await dragFingers(
      this.page,
      [-1, 1].map((direction) => ({
        from: { x: x + 30 * direction, y },
        to: { x: x + 110 * direction, y },
      })),
    );
  }
}
