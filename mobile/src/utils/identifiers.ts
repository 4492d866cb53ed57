/** Formats "caseLogs", "case-logs" or "case_logs" as "Case logs". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[-_]|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
