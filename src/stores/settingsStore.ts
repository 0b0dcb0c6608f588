import { makeAutoObservable, observableShallow } from 'mobx';
import { clamp } from 'remeda';

import { PRESETS, type Preset, type PresetId } from '@/motion/presets';
import { decodeFields } from '@/storage/decoders';
import { DEFAULT_SETTINGS, SETTING_RANGES, settingsSchema, type Settings } from '@/storage/settings';
import type { VersionedFile } from '@/storage/versionedFile';

import { STORE_OPTIONS } from './storeOptions';

type NumberSettingName = keyof typeof SETTING_RANGES;
type SettingOptions = Omit<Settings, NumberSettingName | 'presetId' | 'modified'>;

const PRESET_SETTING_NAMES: readonly NumberSettingName[] = ['sensitivity', 'smoothing', 'positionScale'];

export class SettingsStore {
  /** Each field is observable on its own, so a slider drag renders only what reads that field. */
  readonly values: Readonly<Settings> = { ...DEFAULT_SETTINGS };

  constructor(private readonly file: VersionedFile) {
    makeAutoObservable(this, { values: observableShallow }, STORE_OPTIONS);
  }

  get preset(): Preset {
    return PRESETS[this.values.presetId];
  }

  get presetLabel(): string {
    return this.values.modified ? `${this.preset.label} (modified)` : this.preset.label;
  }

  async loadSettings(): Promise<void> {
    const storedSettings = await this.file.load(decodeFields(settingsSchema, DEFAULT_SETTINGS));
    if (storedSettings) this.assignValues(storedSettings);
  }

  selectPreset(presetId: PresetId): void {
    const { sensitivity, smoothing, positionScale } = PRESETS[presetId];
    this.saveChanges({ presetId, modified: false, sensitivity, smoothing, positionScale });
  }

  /** Clamps `value` to the setting's range. */
  setNumber(name: NumberSettingName, value: number): void {
    const clampedValue = clamp(value, SETTING_RANGES[name]);
    if (Number.isNaN(clampedValue) || clampedValue === this.values[name]) return;
    this.saveChanges({ [name]: clampedValue, modified: this.values.modified || PRESET_SETTING_NAMES.includes(name) });
  }

  setOptions(options: Partial<SettingOptions>): void {
    this.saveChanges(options);
  }

  private saveChanges(changes: Partial<Settings>): void {
    this.assignValues(changes);
    this.file.save(() => this.values);
  }

  private assignValues(changes: Partial<Settings>): void {
    Object.assign(this.values, changes);
  }
}
