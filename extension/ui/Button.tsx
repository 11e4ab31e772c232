import type { ComponentProps, ReactElement } from 'react';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant: 'accent' | 'primary' | 'outline' | 'destructive' | 'text' | 'pill' | 'link';
  isBusy?: boolean;
}

export function Button({
  variant,
  isBusy = false,
  disabled,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy && <span className="spinner" />}
      {children}
    </button>
  );
}
