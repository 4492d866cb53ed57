export function formatGreeting(fullName: string, now: Date): string {
  const [firstName] = fullName.replace(/^dr\.?\s+/i, '').split(/[\s,]/);
  const hour = now.getHours();
  if (hour < 12) return `Good morning, ${firstName}`;
  return `Good ${hour < 17 ? 'afternoon' : 'evening'}, ${firstName}`;
}
