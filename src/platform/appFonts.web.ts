/** A frame inherits no fonts, so a page shown in one is given the app's own. */
export function withAppFonts(html: string): string {
  const faces = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map((rule) => rule.cssText);
  return html.replace('</head>', () => `<style>${faces.join('')}</style></head>`);
}
