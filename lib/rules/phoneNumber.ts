import { accept, type Checked, refuse, tidy, visiblePart } from "./text";

const EXTENSION = /[\s,(]*(?:extension|extn|ext|x|,)[\s.:]*(\d{1,6})\)?$/i;
// A slash may follow an area code (030/123456). Anywhere else it separates two numbers.
const AREA_CODE_SLASH = /^(0\d{1,4}|(?:\+|00)\d{1,7})\//;

/** Arabic and Persian keypads type their own digits; each set begins on a multiple of 16. */
function westernDigits(text: string): string {
  return text.normalize("NFKC").replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Converts `input` to a dial string, with a pause before any extension. Undefined if invalid. */
export function dialString(input: string): string | undefined {
  const text = westernDigits(visiblePart(input));
  const extension = EXTENSION.exec(text)?.[1];
  const number = text
    .replace(EXTENSION, "")
    // In +44 (0)20…, the trunk prefix is dialled only without the country code.
    .replace(/^(\(?(?:\+|00).*?)\(0\)/, "$1")
    .replace(/[\s().\-‐‑‒–—−]/g, "")
    .replace(AREA_CODE_SLASH, "$1");
  if (!/^\+?\d{3,17}$/.test(number)) return undefined;
  return extension ? `${number},${extension}` : number;
}

export function checkPhoneNumber(typed: string): Checked<string | undefined> {
  if (!visiblePart(typed)) return accept(undefined);
  return dialString(typed)
    ? accept(tidy(typed))
    : refuse("That can’t be dialled yet. Type one number, in digits. Spaces and + are fine.");
}
