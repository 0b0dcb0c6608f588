import { Button, type ButtonProps } from './Button';

interface ChipProps extends Omit<ButtonProps, 'variant' | 'large'> {
  selected: boolean;
}

export function Chip({ selected, ...buttonProps }: ChipProps) {
  return (
    <Button haptic="selection" aria-selected={selected} variant={selected ? 'primary' : 'secondary'} {...buttonProps} />
  );
}
