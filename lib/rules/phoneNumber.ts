import { accept, type Checked, refuse, tidy, visiblePart } from "./text";

const EXTENSION = /\s*(?:extension|extn|ext|x|,)[\s.:]*(\d{1,6})$/i;

/** Arabic and Persian keypads type their own digits; each set begins on a multiple of 16. */
function westernDigits(text: string): string {
  return text.normalize("NFKC").replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** What to dial for a number as she typed it, with a pause before any extension. */
export function dialString(typed: string): string | undefined {
  const text = westernDigits(visiblePart(typed));
  const extension = EXTENSION.exec(text)?.[1];
  const number = text
    .replace(EXTENSION, "")
    // In +44 (0)20…, the bracketed zero is dialled only without the country code.
    .replace(/^(\(?(?:\+|00).*?)\(0\)/, "$1")
    .replace(/[\s().\-‐‑‒–—−/]/g, "");
  if (!/^\+?\d{3,17}$/.test(number)) return undefined;
  return extension ? `${number},${extension}` : number;
}

export function checkPhoneNumber(typed: string): Checked<string | undefined> {
  if (!visiblePart(typed)) return accept(undefined);
  return dialString(typed)
    ? accept(tidy(typed))
    : refuse("That can’t be dialled yet. Type one number, in digits. Spaces and + are fine.");
}
