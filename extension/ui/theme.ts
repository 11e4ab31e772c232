import { createColors, type ColorScheme } from '../../common/colors';

function declareVariables(scheme: ColorScheme): string {
  const { itemType, ...roles } = createColors(scheme);
  return Object.entries({ ...roles, ...itemType })
    .map(([name, color]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${color};`)
    .join('');
}

/** Declares each colour as a CSS variable: textPrimary is --text-primary, itemType.chat is --chat. */
export function createThemeCss(): string {
  return `:root { ${declareVariables('light')} }
    @media (prefers-color-scheme: dark) { :root { ${declareVariables('dark')} } }`;
}
