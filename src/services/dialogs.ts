export interface DialogOption<Value extends string> {
  value: Value;
  label: string;
  destructive?: boolean;
}

export interface ChoiceDialog<Value extends string> {
  title: string;
  message: string;
  options: readonly DialogOption<Value>[];
}

export interface DialogService {
  /** Shows a system alert with `options` and Cancel. Resolves to null on Cancel. */
  showChoiceDialog<Value extends string>(dialog: ChoiceDialog<Value>): Promise<Value | null>;
}
