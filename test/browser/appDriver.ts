import path from 'node:path';

import type { Page, ViewportSize } from '@playwright/test';

import type { FaultName } from '../../dev/faults';
import { DEFAULT_PHONE_MODEL, PHONE_MODELS, type PhoneModel } from '../../dev/phoneModels';
import type { Simulator, SimulatorOptions } from '../../dev/simulator';

type Layout = 'portrait' | 'landscape';

interface OpenOptions extends SimulatorOptions {
  route?: string;
  model?: PhoneModel;
  layout?: Layout;
}

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Reanimated's springs expose no completion signal to the page. */
const ANIMATION_DURATION_MS = 400;

function getViewportSize({ width, height }: PhoneModel, layout: Layout): ViewportSize {
  return layout === 'portrait' ? { width, height } : { width: height, height: width };
}

/** Operates the dev entry in a phone-sized window. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** The phone is on a tripod, so that the preview is drawn only when the test moves it. */
  async open({ route = '/', model = DEFAULT_PHONE_MODEL, layout = 'portrait', files, faults = [] }: OpenOptions = {}) {
    const options: SimulatorOptions = { files, faults: ['On a tripod', ...faults] };
    await this.page.setViewportSize(getViewportSize(model, layout));
    await this.page.addInitScript((simulatorOptions) => Object.assign(window, { simulatorOptions }), options);
    await this.page.goto(route);
  }

  setFault(name: FaultName, active = true) {
    return this.runInSimulator((simulator, fault) => simulator.setFault(fault.name, fault.active), { name, active });
  }

  /** `callback` runs in the page, so it receives outside values only through `argument`. */
  async runInSimulator<Result, Argument = undefined>(
    callback: (simulator: Simulator, argument: Argument) => Result,
    argument?: Argument,
  ) {
    const simulator = await this.page.waitForFunction(() => window.simulator);
    return simulator.evaluate(callback, argument);
  }

  /** Writes screenshots/WIDTHxHEIGHT/`name`.png for each phone model in each of `layouts`. */
  async captureState(name: string, layouts: Layout[] = ['portrait']) {
    const originalSize = this.page.viewportSize();
    for (const size of layouts.flatMap((layout) => PHONE_MODELS.map((model) => getViewportSize(model, layout)))) {
      await this.resizeWindow(size);
      await this.page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${size.width}x${size.height}`, `${name}.png`),
      });
    }
    if (originalSize) await this.resizeWindow(originalSize);
  }

  private async resizeWindow(size: ViewportSize) {
    await this.page.setViewportSize(size);
    await this.page.waitForFunction((width) => document.querySelector('.phone')?.clientWidth === width, size.width);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }
}
