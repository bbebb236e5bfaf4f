type OptionalText = string | null | undefined | false;

/** Joins the non-empty `parts` of a metadata line: "KIN · Northbound". */
export function joinMetadata(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of a screen-reader label. */
export function joinSpokenParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
