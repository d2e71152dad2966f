/** Tests are not type-checked, so a misspelt option would otherwise be ignored. */
export function refuseUnknown(options, known = {}) {
  const unknown = Object.keys(options ?? {}).filter((name) => !(name in known));
  if (unknown.length > 0) throw new Error(`Unknown option: ${unknown.join(', ')}`);
}
