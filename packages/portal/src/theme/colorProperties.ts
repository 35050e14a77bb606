import { darkColors, lightColors } from '@fobless/shared';

/** Makes each shared colour token a CSS property: `primarySoft` becomes `--primary-soft`. */
export function defineColorProperties(element: HTMLElement): void {
  const darkColorsByName = new Map(Object.entries(darkColors));
  for (const [name, lightColor] of Object.entries(lightColors)) {
    element.style.setProperty(
      `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      `light-dark(${lightColor}, ${darkColorsByName.get(name) ?? lightColor})`
    );
  }
}
