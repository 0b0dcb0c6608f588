/** Dimensions in points, in portrait. */
export interface PhoneModel {
  name: string;
  width: number;
  height: number;
  topInset: number;
  hasDynamicIsland: boolean;
}

export const PHONE_MODELS = [
  { name: 'iPhone SE', width: 375, height: 667, topInset: 20, hasDynamicIsland: false },
  { name: 'iPhone 16', width: 393, height: 852, topInset: 59, hasDynamicIsland: true },
  { name: 'iPhone 16 Pro Max', width: 440, height: 956, topInset: 62, hasDynamicIsland: true },
] as const satisfies readonly PhoneModel[];

export const DEFAULT_PHONE_MODEL = PHONE_MODELS[1];
