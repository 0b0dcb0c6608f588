import { makeAutoObservable } from 'mobx';
import type { EdgeInsets, Rect } from 'react-native-safe-area-context';
import { clamp, firstBy } from 'remeda';

import type { InterfaceOrientation } from '@/services/display';

import type { FakeDisplay } from '../test/fakes/fakeDisplay';
import { DEFAULT_PHONE_MODEL, PHONE_MODELS, type PhoneModel } from './phoneModels';

const MAX_PHONE_SHORT_SIDE = 480;
const MIN_LONG_SIDE = 568;
/** The part of the window that simulator.css gives to the control panel and to the padding around the phone. */
const RESERVED_SIZE = { width: 394, height: 32 };

/** The simulated screen's geometry. In a phone-sized window, the window itself is the screen. */
export class PhoneScreen {
  keyboardVisible = false;
  orientation: InterfaceOrientation;
  private selectedModel: PhoneModel = innerHeight < DEFAULT_PHONE_MODEL.height ? PHONE_MODELS[0] : DEFAULT_PHONE_MODEL;
  private windowSize = { width: innerWidth, height: innerHeight };

  constructor(private readonly display: FakeDisplay) {
    this.orientation = display.orientation;
    makeAutoObservable(this);
    display.addOrientationListener((orientation) => this.setOrientation(orientation));
    addEventListener('resize', () => this.measureWindow());
    this.measureWindow();
  }

  get fillsWindow(): boolean {
    return Math.min(this.windowSize.width, this.windowSize.height) <= MAX_PHONE_SHORT_SIDE;
  }

  get model(): PhoneModel {
    if (!this.fillsWindow) return this.selectedModel;
    const longSide = Math.max(this.windowSize.width, this.windowSize.height);
    return firstBy(PHONE_MODELS, (model) => Math.abs(model.height - longSide));
  }

  get frame(): Rect {
    if (this.fillsWindow) return { x: 0, y: 0, ...this.windowSize };
    const [width, height] = this.isLandscape ? [this.longSide, this.model.width] : [this.model.width, this.longSide];
    return { x: 0, y: 0, width, height };
  }

  get isShortened(): boolean {
    return this.longSide < this.model.height;
  }

  get insets(): EdgeInsets {
    const { topInset, hasDynamicIsland } = this.model;
    const hasHomeBar = hasDynamicIsland && !this.keyboardVisible;
    if (!this.isLandscape) return { top: topInset, bottom: hasHomeBar ? 34 : 0, left: 0, right: 0 };
    const sideInset = hasDynamicIsland ? topInset : 0;
    return { top: 0, bottom: hasHomeBar ? 21 : 0, left: sideInset, right: sideInset };
  }

  selectModel(model: PhoneModel): void {
    this.selectedModel = model;
  }

  setKeyboardVisible(visible: boolean): void {
    this.keyboardVisible = visible;
  }

  private get isLandscape(): boolean {
    return this.orientation.startsWith('landscape');
  }

  /** A phone that does not fit is shortened, because a CSS scale would offset the coordinates of every gesture. */
  private get longSide(): number {
    const axis = this.isLandscape ? 'width' : 'height';
    return clamp(this.windowSize[axis] - RESERVED_SIZE[axis], { min: MIN_LONG_SIDE, max: this.model.height });
  }

  private setOrientation(orientation: InterfaceOrientation): void {
    this.orientation = orientation;
  }

  private measureWindow(): void {
    this.windowSize = { width: innerWidth, height: innerHeight };
    const isWindowLandscape = innerWidth > innerHeight;
    if (this.fillsWindow && isWindowLandscape !== this.isLandscape) {
      this.display.rotateDevice(isWindowLandscape ? 'landscape-right' : 'portrait');
    }
  }
}
