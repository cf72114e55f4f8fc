import { LIBRARY, THEME_NAMES } from "@/constants/content/affirmations";
import { type Affirmation, THEMES } from "@/lib/rules/affirmations";

export type ListItem = { key: string } & (
  | { kind: "heading"; name: string }
  | { kind: "affirmation"; affirmation: Affirmation }
  | { kind: "lock"; name: string; count: number }
);

function asItem(affirmation: Affirmation): ListItem {
  return { kind: "affirmation", key: affirmation.id, affirmation };
}

function among(onlyIds: readonly string[] | undefined): (affirmation: Affirmation) => boolean {
  return ({ id }) => onlyIds?.includes(id) ?? true;
}

/** Newest first. */
export function ownItems(own: readonly Affirmation[], onlyIds?: readonly string[]): ListItem[] {
  return own.filter(among(onlyIds)).map(asItem).reverse();
}

/** Theme by theme, with all that is locked in a theme behind one row. */
export function libraryItems(locked: boolean, onlyIds?: readonly string[]): ListItem[] {
  const wanted = LIBRARY.filter(among(onlyIds));
  return THEMES.flatMap((theme): ListItem[] => {
    const all = wanted.filter((affirmation) => affirmation.theme === theme);
    if (all.length === 0) return [];
    const name = THEME_NAMES[theme];
    const open = all.filter(({ free }) => free || !locked);
    const count = all.length - open.length;
    return [
      { kind: "heading", key: theme, name },
      ...open.map(asItem),
      ...(count > 0 ? [{ kind: "lock", key: `${theme}-lock`, name, count } as const] : []),
    ];
  });
}
